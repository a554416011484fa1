import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { Button } from './Button';

/** A cancel button beside the main button, which takes the remaining props. */
export function SheetActions({ cancelLabel, onCancel, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
        style={styles.button}
      />
      <Button style={styles.button} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: 2 },
  button: { flex: 1 }
});
