import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_EXTRACT_COUNT, MIN_EXTRACT_COUNT } from '../constants/limits';
import { RADII } from '../constants/theme';
import { useThemeColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Sets a number of colours to extract. Screen readers get one adjustable control. */
export function Stepper({ value, text, onChange, backgroundColor }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const canDecrement = value > MIN_EXTRACT_COUNT;
  const canIncrement = value < MAX_EXTRACT_COUNT;

  function handleAction({ nativeEvent: { actionName } }) {
    if (actionName === 'increment' && canIncrement) onChange(value + 1);
    if (actionName === 'decrement' && canDecrement) onChange(value - 1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('stepper.label')}
      aria-valuemin={MIN_EXTRACT_COUNT}
      aria-valuemax={MAX_EXTRACT_COUNT}
      aria-valuenow={value}
      aria-valuetext={t('common.colorCount', { count: value })}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAction}
      style={[styles.stepper, { backgroundColor: backgroundColor ?? colors.controlBackground }]}
    >
      <IconButton
        icon={Minus}
        label={t('stepper.decrement')}
        background="transparent"
        iconSize={18}
        disabled={!canDecrement}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="control" isCompact style={styles.value}>
        {text ?? value}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('stepper.increment')}
        background="transparent"
        iconSize={18}
        disabled={!canIncrement}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.full },
  value: { minWidth: 14, textAlign: 'center' }
});
