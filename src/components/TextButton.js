import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextButton({ label, color = 'link', style, ...props }) {
  return (
    <Touchable label={label} style={[styles.button, style]} {...props}>
      <AppText variant="label" color={color} isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  }
});
