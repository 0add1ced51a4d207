import { createInstance } from "i18next";

import en from "./locales/en";

const i18n = createInstance();

i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

export default i18n;
