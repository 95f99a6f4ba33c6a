import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayKey, getWallClock, hasPassed, parseDayKey, setTimeOfDay } from '@/domain/time';
import type { TimePreset } from '@/domain/timePresets';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

import { Button } from '../Button';
import { CalendarGrid } from '../calendar/CalendarGrid';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { TimeRow } from '../fields/TimeRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';
import { FieldError } from '../fields/FieldError';

interface DateTimeSheetProps {
  title: string;
  /** The initial selection. Null selects the `tomorrow` preset. */
  value: number | null;
  /** A tap on a preset confirms it. Once the user has set a time, it only selects the day. */
  presets: TimePreset[];
  /** A chip before the presets that removes the value. */
  clearAction?: { label: string; onPress: () => void };
  isPastAllowed?: boolean;
  /** Renders the consequences of the selected time above the confirm button. */
  renderPreview?: (time: number) => ReactNode;
  onConfirm: (time: number) => void;
  onClose: () => void;
}

/** The app's only date and time picker. */
export function DateTimeSheet({
  title,
  value,
  presets,
  clearAction,
  isPastAllowed,
  renderPreview,
  onConfirm,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const initialTime = value ?? presets.find(({ id }) => id === 'tomorrow')?.time ?? now;
  const [dayKey, setDayKey] = useState(getDayKey(initialTime));
  const [pickedTimeOfDay, setPickedTimeOfDay] = useState<string | null>(null);
  const timeOfDay = pickedTimeOfDay ?? getWallClock(initialTime).timeOfDay;
  const time = setTimeOfDay(parseDayKey(dayKey), timeOfDay);
  const isInvalid = !isPastAllowed && hasPassed(time, now);

  function selectDay(newDayKey: string): void {
    setDayKey(newDayKey);
    // On a short phone, the time and the confirm button start below the screen's edge.
    scrollRef.current?.scrollToEnd();
  }

  function selectPreset(preset: TimePreset): void {
    if (pickedTimeOfDay === null) onConfirm(preset.time);
    else selectDay(getDayKey(preset.time));
  }

  return (
    <Sheet title={title} scrollRef={scrollRef} onClose={onClose}>
      <ChipGroup>
        {clearAction && <Chip role="button" {...clearAction} />}
        {presets.map((preset) => (
          <Chip
            key={preset.id}
            role="button"
            label={t(`time.presets.${preset.id}`)}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        <CalendarGrid
          period="month"
          selectedDayKey={dayKey}
          minDayKey={getDayKey(now)}
          onSelectDay={selectDay}
        />
        <TimeRow label={t('time.timeLabel')} value={timeOfDay} onChange={setPickedTimeOfDay} />
      </RowGroup>
      {isInvalid ? <FieldError code="timeInPast" /> : renderPreview?.(time)}
      <Button
        label={t('time.confirm', { dateTime: formatDateTime(time, now) })}
        isDisabled={isInvalid}
        onPress={() => onConfirm(time)}
      />
    </Sheet>
  );
}
