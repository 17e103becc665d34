import { createContext, use, useMemo, useState, type ReactNode } from 'react';

import { saveLocale } from './device';
import { createFieldSchemas, type FieldSchemas } from './fieldSchemas';
import { createFormatters, type Formatters } from './formatters';
import { isRTLLocale, type Locale } from './locale';
import { createTranslator, type Translator } from './translator';

type Translation = {
  t: Translator;
  locale: Locale;
  isRTL: boolean;
  direction: 'ltr' | 'rtl';
  setLocale: (locale: Locale) => void;
};

type LocaleContextValue = Translation & { formatters: Formatters; fieldSchemas: FieldSchemas };

const LocaleContext = createContext<LocaleContextValue | null>(null);

type Props = { initialLocale: Locale; children: ReactNode };

export function LocaleProvider({ initialLocale, children }: Props) {
  const [locale, setLocale] = useState(initialLocale);

  const value = useMemo<LocaleContextValue>(
    () => ({
      t: createTranslator(locale),
      locale,
      isRTL: isRTLLocale(locale),
      direction: isRTLLocale(locale) ? 'rtl' : 'ltr',
      setLocale: (nextLocale) => {
        setLocale(nextLocale);
        void saveLocale(nextLocale);
      },
      formatters: createFormatters(locale),
      fieldSchemas: createFieldSchemas(locale),
    }),
    [locale],
  );

  return <LocaleContext value={value}>{children}</LocaleContext>;
}

function useLocaleContext(): LocaleContextValue {
  const value = use(LocaleContext);
  if (!value) throw new Error('LocaleProvider is missing from the component tree');
  return value;
}

export function useTranslation(): Translation {
  return useLocaleContext();
}

export function useFormatters(): Formatters {
  return useLocaleContext().formatters;
}

export function useFieldSchemas(): FieldSchemas {
  return useLocaleContext().fieldSchemas;
}
