import { useMemo } from 'react';

import { i18n } from './instance';
import { useLanguage } from './language';

interface TextTree {
  [key: string]: string | TextTree;
}

type KeyOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${KeyOf<Tree[Key]>}`;
}[keyof Tree & string];

/** `count` would make i18next call Intl.PluralRules, which Hermes lacks: choose between two keys instead. */
type Values = Record<string, string | number> & { count?: never };

type Translate<Texts> = (key: KeyOf<Texts>, values?: Values) => string;

/** Registers a feature's texts and gives the hook that reads them. Swedish must have every English key. */
export function defineTexts<Texts extends TextTree>(
  namespace: string,
  texts: { en: Texts; sv: NoInfer<Texts> },
): () => Translate<Texts> {
  i18n.addResourceBundle('en', namespace, texts.en);
  i18n.addResourceBundle('sv', namespace, texts.sv);

  return function useTexts() {
    const lng = useLanguage();
    return useMemo(() => (key, replace) => i18n.t(key as string, { lng, ns: namespace, replace }), [lng]);
  };
}
