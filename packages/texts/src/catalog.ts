import { LANGUAGES, type Language } from '@river-ferry/contract/fields';
import { type Format, formats } from '@river-ferry/domain/format';
import { SECOND } from '@river-ferry/domain/time';
import { createInstance } from 'i18next';

export type English = Record<string, string | { one: string; other: string }>;

/** The same keys as the English, with Russian's three plural forms wherever the English has its two. */
export type Russian<En> = {
  [Key in keyof En]: En[Key] extends string ? string : { one: string; few: string; many: string };
};

export interface Texts<En> {
  en: En;
  ru: NoInfer<Russian<En>>;
}

export const catalog = createInstance();
void catalog.init({
  resources: {},
  initAsync: false,
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

const PLACEHOLDER_FORMATS = {
  money: (format: Format, kopecks: number) => format.money(kopecks),
  wait: (format: Format, seconds: number) => format.wait(seconds * SECOND),
  dateTime: (format: Format, iso: string) => format.dateTime(iso),
  list: (_: Format, items: string[]) => items.join(', '),
};
for (const [name, write] of Object.entries(PLACEHOLDER_FORMATS)) {
  catalog.services.formatter?.add(name, (value, language) => write(formats[language as Language], value as never));
}

type Entry = string | Record<string, string>;

function flatten([key, entry]: [string, Entry]): [string, string][] {
  if (typeof entry === 'string') return [[key, entry]];
  // Russian's "other" is for fractions, which read like its "few".
  const forms = { other: entry.few ?? '', ...entry };
  return Object.entries(forms).map(([form, text]) => [`${key}_${form}`, text]);
}

export function addTexts(namespace: string, texts: Record<Language, Record<string, Entry>>): void {
  for (const language of LANGUAGES) {
    catalog.addResourceBundle(
      language,
      namespace,
      Object.fromEntries(Object.entries(texts[language]).flatMap(flatten)),
    );
  }
}
