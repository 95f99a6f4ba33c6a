import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimePreset } from '@/domain/timePresets';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

import { SummaryRow, type SummaryRowProps } from './SummaryRow';
import { DateTimeSheet } from '../sheet/DateTimeSheet';

interface DateTimeRowProps extends Omit<SummaryRowProps, 'summary' | 'onPress'> {
  value: number | null;
  /** The summary of a null value. Defaults to "None". */
  emptyLabel?: string;
  /** The label of the chip that sets null. Without it, a value is required. */
  clearLabel?: string;
  isPastAllowed?: boolean;
  getPresets: (now: number) => TimePreset[];
  onChange: (time: number | null) => void;
}

export function DateTimeRow({
  value,
  emptyLabel,
  clearLabel,
  isPastAllowed,
  getPresets,
  onChange,
  ...rowProps
}: DateTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmTime(time: number | null): void {
    setIsSheetOpen(false);
    onChange(time);
  }

  return (
    <>
      <SummaryRow
        {...rowProps}
        summary={value === null ? (emptyLabel ?? t('common.none')) : formatDateTime(value, now)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateTimeSheet
          title={rowProps.title}
          value={value}
          presets={getPresets(now)}
          isPastAllowed={isPastAllowed}
          clearAction={
            clearLabel ? { label: clearLabel, onPress: () => confirmTime(null) } : undefined
          }
          onConfirm={confirmTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
