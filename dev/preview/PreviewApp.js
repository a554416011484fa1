import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createPreviewServices } from './previewServices';

const NOTCHED_INSETS = { top: 54, bottom: 30, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_HEIGHT = 700;

// A phone draws no focus outline around a text input, and selects no text during a drag.
const PHONE_CSS = 'input { outline: none } body { user-select: none } * { scrollbar-width: none }';

export function PreviewApp() {
  const [services, setServices] = useState(null);
  const { height } = useWindowDimensions();

  useEffect(() => {
    createPreviewServices(new URLSearchParams(window.location.search)).then((result) => {
      // End-to-end tests and the browser console drive the fakes through this.
      window.previewServices = result;
      setServices(result);
    });
  }, []);

  return (
    <SafeAreaInsetsContext
      value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS}
    >
      <style>{PHONE_CSS}</style>
      {services && <App services={services} />}
    </SafeAreaInsetsContext>
  );
}
