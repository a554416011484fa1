import { useState } from 'react';
import { View } from 'react-native';
import { BUTTON_HEIGHT, RADII, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { countStoredCharacters } from '../libs/text/characters';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

/** Text past `lengthLimit` is kept, so that a paste loses nothing; the caller sets `error`. */
export function TextField({ value, lengthLimit, error, onBlur, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = countStoredCharacters(value);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.container}>
      <View style={[styles.field, isFocused && styles.focused, error && styles.invalid]}>
        <AppTextInput
          value={value}
          aria-invalid={Boolean(error)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        <AppText variant="caption" color={length > lengthLimit ? 'danger' : 'textMuted'} isCompact>
          {length}/{lengthLimit}
        </AppText>
      </View>
      {error && (
        <AppText role="alert" aria-live="polite" variant="captionStrong" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  field: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.field,
    backgroundColor: colors.surface
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, alignSelf: 'stretch' }
}));
