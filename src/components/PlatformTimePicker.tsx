import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { getWallClock, setTimeOfDay } from '@/domain/time';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeviceStore } from '@/state/AppContext';
import type { TimePickerProps } from '@/state/dependencies';
import { useColors } from '@/theme/useTheme';

import { Chip } from './Chip';

// The pickers take a Date. No time zone changes its offset on this day, so every "HH:mm" exists.
const REFERENCE_DAY = new Date(2024, 5, 12);

/** The inline picker on iOS, and a chip that opens the clock dialog on Android. */
export function PlatformTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const colors = useColors();
  const { formatTimeOfDay } = useFormatter();
  const is24Hour = useDeviceStore((state) => state.locale.uses24HourClock);
  const pickerProps = {
    mode: 'time' as const,
    value: new Date(setTimeOfDay(REFERENCE_DAY, value)),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(getWallClock(date.getTime()).timeOfDay),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.brand}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Chip
      role="button"
      label={formatTimeOfDay(value)}
      accessibilityLabel={`${label}, ${formatTimeOfDay(value)}`}
      icon="time-outline"
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
    />
  );
}
