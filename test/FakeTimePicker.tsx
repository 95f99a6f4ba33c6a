import { TextInput } from 'react-native';

import type { TimePickerProps } from '@/state/dependencies';

/** A test picks a time by entering "HH:mm" into the field named `label`. */
export function FakeTimePicker({ label, value, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
