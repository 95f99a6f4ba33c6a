import { useTranslation } from 'react-i18next';

import { CONTEXT_LIMITS } from '@/domain/context';
import { TASK_LIMITS, type TaskErrorCode } from '@/domain/validation';

export type ErrorCode = TaskErrorCode | 'failed' | 'outdated';

export function useErrorMessage(): (code: ErrorCode) => string {
  const { t } = useTranslation();
  return (code) => t(`errors.codes.${code}`, { task: TASK_LIMITS, contexts: CONTEXT_LIMITS });
}
