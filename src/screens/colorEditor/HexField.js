import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { IconButton } from '../../components/IconButton';
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { createThemedStyles, useThemeColors } from '../../hooks/useTheme';
import { getContrastColor } from '../../libs/color/contrast';
import { normalizeHex } from '../../libs/color/hex';

/**
 * Valid text changes the colour at once, but is rewritten as "#RRGGBB" only on blur, so that six
 * digits can be typed. Invalid text stays, in red, and keeps the colour.
 */
export function HexField({ hex, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const copyText = useCopyText();
  // The typed text and the colour that it left. A change from another control discards it.
  const [draft, setDraft] = useState(null);
  if (draft && draft.hex !== hex) setDraft(null);

  const isInvalid = draft !== null && normalizeHex(draft.text) === null;

  function handleChangeText(text) {
    const typedHex = normalizeHex(text);
    setDraft({ text, hex: typedHex ?? hex });
    if (typedHex) onChange(typedHex);
  }

  function finishTyping() {
    if (!isInvalid) setDraft(null);
  }

  return (
    <>
      {draft && (
        <AppText
          role={isInvalid ? 'alert' : 'status'}
          aria-live="polite"
          variant={isInvalid ? 'captionStrong' : 'mono'}
          color={getContrastColor(hex)}
          style={styles.readout}
        >
          {isInvalid ? t('editor.invalidHex') : hex}
        </AppText>
      )}
      <View style={[styles.field, isInvalid && styles.invalid]}>
        <AppTextInput
          label={t('editor.hex')}
          variant="monoLarge"
          color={isInvalid ? 'danger' : 'text'}
          value={draft?.text ?? hex}
          aria-invalid={isInvalid}
          onChangeText={handleChangeText}
          onSubmitEditing={finishTyping}
          onBlur={finishTyping}
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.input}
        />
        {isInvalid ? (
          <View style={styles.errorIcon}>
            <CircleAlert size={18} color={colors.danger} />
          </View>
        ) : (
          <IconButton
            icon={Copy}
            label={t('common.copyHex')}
            background="transparent"
            iconSize={18}
            onPress={() => copyText(hex)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readout: { marginRight: SPACING.xs },
  field: {
    width: 168,
    minHeight: TOUCH_TARGET_SIZE + 4,
    flexDirection: 'row',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.hairline}`
  },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, marginLeft: SPACING.md },
  errorIcon: { width: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' }
}));
