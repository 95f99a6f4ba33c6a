import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CloseButton } from '@/components/CloseButton';
import { IconTile } from '@/components/IconTile';
import { LegalLinks } from '@/components/LegalLinks';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { useTaskStore } from '@/state/AppContext';

import { LanguageRow } from './LanguageRow';
import { NotificationBanner } from './NotificationBanner';
import { SubscriptionSection } from './SubscriptionSection';
import { SummarySection } from './SummarySection';

const MAX_LISTED_CONTEXT_COUNT = 2;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const contexts = useTaskStore((state) => state.contexts);
  const contextSummary =
    contexts.length > MAX_LISTED_CONTEXT_COUNT
      ? String(contexts.length)
      : contexts.map(({ name }) => name).join(', ');

  return (
    <Screen
      header={
        <ScreenHeader title={t('settings.title')}>
          <CloseButton />
        </ScreenHeader>
      }
    >
      <NotificationBanner />
      <SummarySection />
      <Section title={t('settings.app')}>
        <RowGroup>
          <Row
            leading={<IconTile icon="location" tone="elephant" />}
            title={t('contexts.title')}
            value={contextSummary || t('common.none')}
            onPress={() => router.navigate('/contexts')}
          />
          <LanguageRow />
        </RowGroup>
      </Section>
      <SubscriptionSection />
      <View>
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('settings.noAccount')}
        </AppText>
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
        <LegalLinks />
      </View>
    </Screen>
  );
}
