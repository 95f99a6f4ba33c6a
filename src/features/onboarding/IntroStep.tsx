import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Button } from '@/components/Button';
import { PageIndicator } from '@/components/pager/PageIndicator';
import { Pager } from '@/components/pager/Pager';
import { Screen } from '@/components/Screen';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { SCREEN_PADDING, spacing } from '@/theme/dimensions';

import { IntroIllustration, type IntroPageId } from './IntroIllustration';
import { StepHeading } from './StepHeading';

const PAGES: { id: IntroPageId }[] = [{ id: 'queue' }, { id: 'types' }, { id: 'repair' }];

export function IntroStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const isCompact = useIsCompactLayout();
  const isLastPage = index === PAGES.length - 1;

  return (
    <Screen
      isScrollable={false}
      header={
        <View style={styles.header}>
          <PageIndicator index={index} count={PAGES.length} onIndexChange={setIndex} />
          <Button variant="text" size="small" label={t('onboarding.skip')} onPress={onDone} />
        </View>
      }
      footer={
        <Button
          label={t('onboarding.next')}
          onPress={isLastPage ? onDone : () => setIndex(index + 1)}
        />
      }
    >
      <Pager
        items={PAGES}
        index={index}
        onIndexChange={setIndex}
        gap={2 * SCREEN_PADDING}
        renderItem={({ id }) => (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
            <StepHeading
              title={t(`onboarding.${id}.title`)}
              message={isCompact && id === 'types' ? undefined : t(`onboarding.${id}.message`)}
            />
            <View style={styles.illustration}>
              <IntroIllustration pageId={id} />
            </View>
          </ScrollView>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -spacing.lg },
  page: { flexGrow: 1 },
  illustration: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
