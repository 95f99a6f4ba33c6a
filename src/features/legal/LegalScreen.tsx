import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ModalHeader } from '@/components/ModalHeader';
import { Screen } from '@/components/Screen';

export function LegalScreen({ documentName }: { documentName: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  const sections: Record<string, { heading: string; body: string }> = t(`legal.${documentName}`, {
    returnObjects: true,
  });

  return (
    <Screen header={<ModalHeader title={t(`common.${documentName}`)} />}>
      {Object.values(sections).map(({ heading, body }) => (
        <View key={heading}>
          <AppText variant="panelTitle" role="heading">
            {heading}
          </AppText>
          <AppText color="textSecondary">{body}</AppText>
        </View>
      ))}
    </Screen>
  );
}
