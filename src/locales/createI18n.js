import { createInstance } from 'i18next';
import en from './en.json';

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Text is rendered by React Native, never as HTML.
    interpolation: { escapeValue: false }
  });
  return i18n;
}
