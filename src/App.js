import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppRoot } from './AppRoot';
import { AppContext } from './hooks/useAppContext';
import { createI18n } from './locales/createI18n';
import { createStores } from './stores/createStores';

/** `services` holds the device adapters; services/deviceServices.js lists them. */
export function App({ services }) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView style={styles.root}>
      <I18nextProvider i18n={i18n}>
        <AppContext value={context}>
          <AppRoot />
        </AppContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 }
});
