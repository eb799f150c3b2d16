export const languages = ['en', 'es', 'pt'] as const;
export type Language = (typeof languages)[number];

/** BCP 47 tags, for `Intl` and the `lang` attribute. */
export const locales: Record<Language, string> = { en: 'en', es: 'es', pt: 'pt-BR' };

export const languageNames: Record<Language, string> = { en: 'English', es: 'Español', pt: 'Português' };

/** One sentence in every language, side by side, so that a missing translation is a type error. */
export type Phrase<T = string> = Record<Language, T>;

/** A module's phrases. One with variables is a function in each language. */
export type Text = Record<string, Phrase<unknown>>;

export type Translated<T extends Text> = { [Key in keyof T]: T[Key]['en'] };

const translated = new WeakMap<Text, Partial<Record<Language, unknown>>>();

export function translate<T extends Text>(text: T, language: Language): Translated<T> {
  const cache = translated.get(text) ?? {};
  translated.set(text, cache);
  cache[language] ??= Object.fromEntries(
    Object.entries(text).map(([key, phrase]) => [key, phrase[language]]),
  );
  return cache[language] as Translated<T>;
}

/** The first supported language in a device locale or an `Accept-Language` header. */
export function preferredLanguage(tags: string | undefined): Language | undefined {
  return tags
    ?.toLowerCase()
    .split(',')
    .map((tag) => languages.find((language) => language === tag.trim().split(/[-_;]/)[0]))
    .find((language) => language !== undefined);
}
