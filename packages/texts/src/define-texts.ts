import type { Language } from '@river-ferry/contract/fields';
import { addTexts, catalog, type English, type Texts } from './catalog.ts';

type Placeholders<Text> = Text extends `${string}{{${infer Inside}}}${infer Rest}`
  ? (Inside extends `${infer Name},${string}` ? Name : Inside) | Placeholders<Rest>
  : never;

type NamesIn<Entry> = Entry extends string ? Placeholders<Entry> : Placeholders<Entry[keyof Entry]> | 'count';

type ValuesFor<Entry> = [NamesIn<Entry>] extends [never]
  ? []
  : [values: { [Name in NamesIn<Entry>]: Name extends 'count' ? number : string | number | readonly string[] }];

export type Translate<En> = <Key extends keyof En & string>(key: Key, ...values: ValuesFor<En[Key]>) => string;

export interface UseTexts<En> {
  (): Translate<En>;
  /** For code outside components, such as a notification: the language of this moment. */
  now: Translate<En>;
}

/** Where an app keeps its user's language. */
export interface LanguageSource {
  get(): Language;
  useValue(): Language;
}

/**
 * Registers a feature's texts and returns their hook. A key missing in either language, or a `{{placeholder}}`
 * given no value, fails the type check. `{{total, money}}`, `{{seconds, wait}}` and `{{items, list}}` format a value.
 */
export type DefineTexts = <const En extends English>(namespace: string, texts: Texts<En>) => UseTexts<En>;

/** The types rule out a missing key, but for one made from a kind of value that only a newer server knows. */
const UNKNOWN_KIND: Record<Language, string> = { en: 'Other', ru: 'Другое' };

export function textsIn(language: LanguageSource): DefineTexts {
  return <const En extends English>(namespace: string, texts: Texts<En>): UseTexts<En> => {
    addTexts(namespace, texts);
    const translateTo =
      (lng: Language): Translate<En> =>
      (key, ...[values]) => {
        const replace: { count?: number } = values ?? {};
        return catalog.t(key, { lng, ns: namespace, count: replace.count, replace, defaultValue: UNKNOWN_KIND[lng] });
      };
    const translators = { en: translateTo('en'), ru: translateTo('ru') };
    const now: Translate<En> = (key, ...values) => translators[language.get()](key, ...values);
    return Object.assign(() => translators[language.useValue()], { now });
  };
}
