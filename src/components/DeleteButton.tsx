import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmSheet } from './sheet/ConfirmSheet';

interface DeleteButtonProps {
  label: string;
  question: string;
  consequence: string;
  onConfirm: () => void;
}

/** A destructive button that asks for confirmation first. */
export function DeleteButton({
  label,
  question,
  consequence,
  onConfirm,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={question}
          message={consequence}
          confirmLabel={t('common.delete')}
          onConfirm={onConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
