import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ROUTES } from './constants/routes';
import { THEME_COLORS } from './constants/theme';
import { ColorSchemeContext } from './hooks/useTheme';
import { CameraScreen } from './screens/camera/CameraScreen';
import { ColorEditorScreen } from './screens/colorEditor/ColorEditorScreen';
import { LibraryScreen } from './screens/library/LibraryScreen';
import { PaletteDetailScreen } from './screens/paletteDetail/PaletteDetailScreen';
import { PhotoSamplerScreen } from './screens/photoSampler/PhotoSamplerScreen';
import { ReferencesScreen } from './screens/references/ReferencesScreen';
import { SettingsScreen } from './screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator();

function createNavigationTheme(baseTheme, { background }) {
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, THEME_COLORS.light),
  dark: createNavigationTheme(DarkTheme, THEME_COLORS.dark)
};

export function Navigator() {
  const colorScheme = useContext(ColorSchemeContext);
  const isMotionReduced = useReducedMotion();
  const getAnimation = (animation) => (isMotionReduced ? 'fade' : animation);

  // iOS's back swipe starts only at the screen edge, and is off wherever a drag picks a colour.
  const screenOptions = {
    headerShown: false,
    fullScreenGestureEnabled: false,
    animation: getAnimation('default')
  };
  const toolOptions = { gestureEnabled: false, animation: getAnimation('fade_from_bottom') };

  return (
    <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name={ROUTES.library} component={LibraryScreen} />
        <Stack.Screen name={ROUTES.references} component={ReferencesScreen} />
        <Stack.Screen name={ROUTES.paletteDetail} component={PaletteDetailScreen} />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
        <Stack.Group screenOptions={toolOptions}>
          <Stack.Screen name={ROUTES.camera} component={CameraScreen} />
          <Stack.Screen name={ROUTES.photoSampler} component={PhotoSamplerScreen} />
          <Stack.Screen name={ROUTES.colorEditor} component={ColorEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
