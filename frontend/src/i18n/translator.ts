import { I18n } from 'i18n-js';

import { isolateText } from './bidi';
import { en, type Messages } from './en';
import type { Locale } from './locale';
import { ur } from './ur';

type PluralMessage = { one: string; other: string };

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<Messages>;

/** Values for `%{name}` placeholders. `count` also selects `zero`, `one` or `other`. */
export type TranslationValues = Record<string, string | number | undefined> & { count?: number };

export type Translator = (key: TranslationKey, values?: TranslationValues) => string;

const i18n = new I18n({ en, ur });

// The default interpolation substitutes one placeholder at a time, which would expand a
// placeholder that a user typed into a name. This one makes a single pass.
i18n.interpolate = (_i18n, message, { locale, values }) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    isolateText(String(values[name] ?? ''), locale as Locale),
  );

export function createTranslator(locale: Locale): Translator {
  return (key, values = {}) => i18n.t(key, { locale, count: values.count, values });
}
