import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CheckList } from '@/components/CheckList';
import { SceneCard } from '@/components/SceneCard';
import { Screen } from '@/components/Screen';
import { useDeviceStore } from '@/state/AppContext';

import { StepHeading } from './StepHeading';

export function PermissionStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const requestPermission = useDeviceStore((state) => state.requestNotificationPermission);

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('onboarding.permission.allow')}
            onPress={() => void requestPermission().then(onDone)}
          />
          <Button variant="text" size="small" label={t('onboarding.skip')} onPress={onDone} />
        </>
      }
    >
      <StepHeading
        title={t('onboarding.permission.title')}
        message={t('onboarding.permission.message')}
      />
      <SceneCard character="plain" tone="plain">
        <CheckList
          items={Object.values(t('onboarding.permission.uses', { returnObjects: true }))}
        />
      </SceneCard>
    </Screen>
  );
}
