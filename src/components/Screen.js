import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { View } from 'react-native';
import { ColorSchemeContext, createThemedStyles } from '../hooks/useTheme';
import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

/**
 * The root of a screen. `sheet` is the content of its bottom sheet, or falsy while that is closed.
 * `toastPosition` is "top" or "bottom", whichever covers no control.
 */
export function Screen({ sheet, onCloseSheet, toastPosition = 'bottom', onLayout, children }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const colorScheme = useContext(ColorSchemeContext);
  const isSheetOpen = Boolean(sheet);
  return (
    <View style={styles.screen} onLayout={onLayout}>
      {isFocused && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />}
      <View style={styles.content} collapsable={false} aria-hidden={isSheetOpen}>
        {children}
      </View>
      {isSheetOpen && <Sheet onClose={onCloseSheet}>{sheet}</Sheet>}
      {isFocused && <ToastHost position={isSheetOpen ? 'top' : toastPosition} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 }
}));
