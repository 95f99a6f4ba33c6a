import type { RepairFixKind } from '@/domain/repair';
import { useOpenForm } from '@/hooks/useOpenForm';

export function useOpenFix(taskId: string): (kind: RepairFixKind) => void {
  const openForm = useOpenForm();
  return (kind) => openForm({ pathname: '/fix/[taskId]', params: { taskId, kind } });
}
