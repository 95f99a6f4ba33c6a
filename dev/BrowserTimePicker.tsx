import type { ReactElement } from 'react';

import { getMinutesSinceMidnight } from '@/domain/time';
import { useFormatter } from '@/hooks/useFormatter';
import type { TimePickerProps } from '@/state/dependencies';
import { radius } from '@/theme/dimensions';
import { typography } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

const STEP_MINUTES = 5;
const TIMES_OF_DAY = Array.from({ length: 24 * 60 }, (_, minute) =>
  new Date(minute * 60_000).toISOString().slice(11, 16),
);

/** Stands in for the platform's time picker, which has no browser implementation. */
export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const colors = useColors();
  const { formatTimeOfDay } = useFormatter();
  const { fontFamily, fontSize } = typography.rowTitle;
  const times = TIMES_OF_DAY.filter(
    (time) => time === value || getMinutesSinceMidnight(time) % STEP_MINUTES === 0,
  );
  return (
    <select
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={{
        fontFamily,
        fontSize,
        appearance: 'none',
        height: 36,
        padding: '0 14px',
        border: 'none',
        borderRadius: radius.tile,
        color: colors.textPrimary,
        backgroundColor: colors.surfaceSunken,
      }}
    >
      {times.map((time) => (
        <option key={time} value={time}>
          {formatTimeOfDay(time)}
        </option>
      ))}
    </select>
  );
}
