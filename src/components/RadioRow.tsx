import type { ReactElement, ReactNode } from 'react';

import { RadioMark } from './RadioMark';
import { Row } from './Row';

interface RadioRowProps {
  title: string;
  value?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function RadioRow({ trailing = null, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <Row
      role="radio"
      leading={<RadioMark isSelected={rowProps.isSelected} />}
      trailing={trailing}
      {...rowProps}
    />
  );
}
