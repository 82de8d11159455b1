import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { tr } from 'date-fns/locale/tr';
import { i18n } from './index';
import type { Language } from './languages';

const DATE_LOCALES = { en: enUS, es, tr } satisfies Record<Language, unknown>;

/** Formats in the app's language and the phone's time zone. `pattern` is a date-fns pattern. */
export function formatDate(timestamp: number, pattern = 'PP'): string {
  return format(timestamp, pattern, { locale: DATE_LOCALES[i18n.language as Language] });
}
