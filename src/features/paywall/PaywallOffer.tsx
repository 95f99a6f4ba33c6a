import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MIN_LANDSCAPE_HEIGHT, Scene } from '@/components/art/Scene';
import { Button } from '@/components/Button';
import { CheckList } from '@/components/CheckList';
import { CloseButton } from '@/components/CloseButton';
import { LegalLinks } from '@/components/LegalLinks';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { useDependencies } from '@/state/AppContext';
import { radius, SCREEN_PADDING, spacing } from '@/theme/dimensions';
import { createThemedStyles } from '@/theme/useTheme';

import { StoreSection } from './StoreSection';

export function PaywallOffer(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const { billing } = useDependencies();
  const { isRestoring, restorePurchases } = useRestorePurchases();

  // On a short phone the list comes last, so that the renewal terms are visible with the button.
  const isCompact = useIsCompactLayout();
  const benefitList = (
    <CheckList items={Object.values(t('paywall.benefits', { returnObjects: true }))} />
  );

  useEffect(() => billing.logEvent('paywall_shown'), [billing]);

  return (
    <View style={styles.screen}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <Scene
          character="frogHappy"
          tone="frog"
          style={[styles.scene, { minHeight: Math.max(MIN_LANDSCAPE_HEIGHT, 2 * insets.top) }]}
        />
        <View style={styles.description}>
          <AppText variant={isCompact ? 'sheetTitle' : 'screenTitle'} role="heading" isCentered>
            {t('paywall.title')}
          </AppText>
          {!isCompact && benefitList}
        </View>
        <View style={styles.store}>
          <StoreSection />
        </View>
        <LegalLinks>
          <Button
            variant="text"
            size="small"
            label={t('paywall.restore')}
            isBusy={isRestoring}
            onPress={restorePurchases}
          />
        </LegalLinks>
        {isCompact && <View style={styles.description}>{benefitList}</View>}
      </ScrollView>
      <View style={[styles.closeButton, { top: insets.top }]}>
        <CloseButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, borderBottomLeftRadius: radius.hero, borderBottomRightRadius: radius.hero },
  description: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
  },
  store: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xxl },
  closeButton: { position: 'absolute', right: SCREEN_PADDING },
}));
