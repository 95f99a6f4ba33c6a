import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { FieldError } from '@/components/fields/FieldError';
import { TimeRow } from '@/components/fields/TimeRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/sheet/Sheet';
import type { AvailabilityWindow } from '@/domain/availabilityWindow';
import { validateWindow } from '@/domain/validation';
import { useFormatter } from '@/hooks/useFormatter';

const INITIAL_WINDOW: AvailabilityWindow = { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };

interface WindowSheetProps {
  value: AvailabilityWindow | null;
  onConfirm: (window: AvailabilityWindow | null) => void;
  onClose: () => void;
}

export function WindowSheet({ value, onConfirm, onClose }: WindowSheetProps): ReactElement {
  const { t } = useTranslation();
  const { weekdays, formatWeekday } = useFormatter();
  const [window, setWindow] = useState(value ?? INITIAL_WINDOW);
  const error = validateWindow(window);

  function toggleWeekday(weekday: number): void {
    const days = window.days.includes(weekday)
      ? window.days.filter((day) => day !== weekday)
      : [...window.days, weekday].sort();
    setWindow({ ...window, days });
  }

  return (
    <Sheet
      title={t('editor.window.title')}
      subtitle={t('editor.window.subtitle')}
      onClose={onClose}
    >
      <ChipGroup>
        {weekdays.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'weekdayNarrow')}
            accessibilityLabel={formatWeekday(weekday, 'weekday')}
            isSelected={window.days.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      <RowGroup hasError={error === 'windowEndNotAfterStart'}>
        <TimeRow
          label={t('editor.window.start')}
          value={window.start}
          onChange={(start) => setWindow({ ...window, start })}
        />
        <TimeRow
          label={t('editor.window.end')}
          value={window.end}
          onChange={(end) => setWindow({ ...window, end })}
        />
      </RowGroup>
      <FieldError code={error} />
      <Button
        label={t('editor.window.confirm')}
        isDisabled={error !== undefined}
        onPress={() => onConfirm(window)}
      />
      {value && (
        <Button
          variant="secondary"
          label={t('editor.window.anyTime')}
          onPress={() => onConfirm(null)}
        />
      )}
    </Sheet>
  );
}
