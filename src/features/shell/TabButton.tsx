import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/theme/dimensions';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  icon: 'sunny' | 'bag-handle' | 'calendar' | 'build';
  label: string;
  badgeCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  icon,
  label,
  badgeCount = 0,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={
        badgeCount > 0 ? t('common.tabs.withCount', { tab: label, count: badgeCount }) : label
      }
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selected]}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <View style={styles.badge}>
              <AppText variant="tabLabel" color="onHighlight" maxFontSizeMultiplier={1}>
                {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
              </AppText>
            </View>
          </View>
        )}
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.brandTint },
  badgeAnchor: { position: 'absolute', top: -6, left: 13, width: 40, alignItems: 'flex-start' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
  },
}));
