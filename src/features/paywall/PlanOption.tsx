import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadioMark } from '@/components/RadioMark';
import { Row } from '@/components/Row';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { TRIAL_DAY_COUNT, type Plan } from '@/services/billing/billing';
import { radius, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

export const PLAN_OPTION_HEIGHT = 68;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  plan,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice } = useFormatter();
  const isCompact = useIsCompactLayout();
  const name = t(`paywall.plans.${plan.id}.name`);
  const price = t(`paywall.plans.${plan.id}.price`, { price: plan.displayPrice });

  const detail =
    plan.id === 'yearly'
      ? t('paywall.plans.monthly.billing', {
          price: formatPrice(plan.price / 12, plan.currencyCode),
        })
      : t('paywall.billedMonthly');
  const trialLabel = plan.trialEligible && t('paywall.trialBadge', { days: TRIAL_DAY_COUNT });

  return (
    <View style={[styles.option, isSelected && styles.selected, isDisabled && styles.disabled]}>
      <Row
        role="radio"
        accessibilityLabel={[name, price, trialLabel].filter(Boolean).join(', ')}
        leading={<RadioMark isSelected={isSelected} />}
        title={name}
        detail={isCompact ? undefined : detail}
        badge={<AppText variant="button">{price}</AppText>}
        trailing={null}
        isSelected={isSelected}
        onPress={onPress}
      />
      {trialLabel && (
        <View aria-hidden style={styles.trialBadge}>
          <AppText
            variant="label"
            color="onHighlight"
            maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
          >
            {trialLabel}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    ...getOutlinedSurface(colors, radius.card),
    justifyContent: 'center',
    minHeight: PLAN_OPTION_HEIGHT,
    borderWidth: 2,
  },
  selected: { borderColor: colors.brand },
  disabled: { pointerEvents: 'none' },
  trialBadge: {
    position: 'absolute',
    top: -13,
    right: spacing.lg,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
    pointerEvents: 'none',
  },
}));
