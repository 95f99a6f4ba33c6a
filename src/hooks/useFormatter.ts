import type { Formatter } from '@/i18n/formatter';
import { useLocalizationStore } from '@/state/AppContext';

export function useFormatter(): Formatter {
  return useLocalizationStore((state) => state.formatter);
}
