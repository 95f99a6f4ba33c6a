import type { ReactElement } from 'react';

import type { TaskErrorCode } from '@/domain/validation';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { ErrorAnchor } from './ErrorAnchor';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';

export interface SummaryRowProps {
  icon: IconName;
  title: string;
  summary: string;
  error?: TaskErrorCode;
  /** Shown when there is no error. It does not block saving. */
  warning?: string;
  onPress: () => void;
}

/** An optional form field, shown as one row that opens its sheet. */
export function SummaryRow({
  icon,
  title,
  summary,
  error,
  warning,
  onPress,
}: SummaryRowProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  return (
    <Row
      leading={error ? <ErrorAnchor /> : <Icon name={icon} color="textSecondary" />}
      title={title}
      value={summary}
      detail={error ? getErrorMessage(error) : warning}
      detailColor={error ? 'danger' : 'orange'}
      onPress={onPress}
    />
  );
}
