import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryRow } from '@/components/fields/SummaryRow';
import type { TaskFieldProps } from '@/components/fields/TypeDetailFields';
import { isWindowClosedUntilDeadline } from '@/domain/validation';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

import { WindowSheet } from './WindowSheet';

export function WindowRow({ form: { input, updateInput }, errors }: TaskFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatWindow } = useFormatter();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SummaryRow
        icon="calendar-outline"
        title={t('editor.window.title')}
        summary={input.window ? formatWindow(input.window) : t('editor.window.anyTime')}
        error={errors.window}
        warning={
          isWindowClosedUntilDeadline(input, now)
            ? t('editor.window.closedUntilDeadline')
            : undefined
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WindowSheet
          value={input.window}
          onConfirm={(window) => {
            setIsSheetOpen(false);
            updateInput({ window });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
