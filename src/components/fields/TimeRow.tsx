import type { ReactElement, ReactNode } from 'react';

import { useDependencies } from '@/state/AppContext';
import type { TimePickerProps } from '@/state/dependencies';

import { Row } from '../Row';

export function TimeRow({
  leading,
  ...pickerProps
}: TimePickerProps & { leading?: ReactNode }): ReactElement {
  const { TimePicker } = useDependencies();
  return (
    <Row leading={leading} title={pickerProps.label} trailing={<TimePicker {...pickerProps} />} />
  );
}
