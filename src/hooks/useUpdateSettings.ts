import type { Settings } from '@/domain/settings';
import { showToast } from '@/services/toast';
import { useSettingsStore } from '@/state/AppContext';

import { useErrorMessage } from './useErrorMessage';

/** Returns a function that saves settings, and tells the user if the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const getErrorMessage = useErrorMessage();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (changes) => {
    void updateSettings(changes).then((isSaved) => {
      if (!isSaved) showToast({ kind: 'error', message: getErrorMessage('failed') });
    });
  };
}
