import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that dims when pressed or disabled. `label` is its accessible name, and is required. */
export function Touchable({ label, role = 'button', disabled = false, style, ...props }) {
  if (!label) throw new TypeError(`Touchable requires a label, received ${label}`);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 }
});
