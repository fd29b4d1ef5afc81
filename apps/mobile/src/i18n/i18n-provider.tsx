import type { Language } from '@campus/domain/language';
import { createContext, use, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatters, type Formatters } from './formatters';
import { I18N_BY_LANGUAGE } from './i18n';

const FormattersContext = createContext<Formatters | null>(null);

type Props = { language: Language; isDeviceInJapan: boolean; children: ReactNode };

export function I18nProvider({ language, isDeviceInJapan, children }: Props) {
  const formatters = createFormatters(language, isDeviceInJapan);
  return (
    <I18nextProvider i18n={I18N_BY_LANGUAGE[language]}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires an I18nProvider ancestor.');
  return formatters;
}
