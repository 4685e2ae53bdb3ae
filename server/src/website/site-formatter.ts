import { createFormatter, type Formatter, type FormatterOptions } from '@regulars/core/locale/formatter.ts';
import { LRUCache } from 'lru-cache';

const formatters = new LRUCache<string, Formatter, FormatterOptions>({
  max: 200,
  memoMethod: (_key, _staleFormatter, { context }) => createFormatter(context),
});

/** Formatters are cached, because constructing their Intl objects costs more than rendering a page. */
export function getSiteFormatter({ locale, region, currency }: FormatterOptions): Formatter {
  return formatters.memo(`${locale}/${region}/${currency}`, { context: { locale, region, currency } });
}
