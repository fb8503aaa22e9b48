import { createInstance } from "i18next";
import en from "./en.json";

// English text is its own key. en.json holds what differs from its key: plurals and the names of states.
const i18n = createInstance();
void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

export function t(
  text: string,
  values?: Record<string, string | number>,
): string {
  return i18n.t(text, values ?? {});
}
