import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/dimensions';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

interface NoticeLineProps {
  icon: IconName;
  message: string;
  detail: string;
  onPress: () => void;
  onDismiss?: () => void;
}

export function NoticeLine({
  icon,
  message,
  detail,
  onPress,
  onDismiss,
}: NoticeLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Touchable aria-label={`${message}, ${detail}`} onPress={onPress} style={styles.content}>
        <Icon name={icon} color="orange" />
        <View style={styles.text}>
          <AppText
            variant="label"
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
          >
            {message}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
          >
            {detail}
          </AppText>
        </View>
        {!onDismiss && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Touchable>
      {onDismiss && (
        <IconButton icon="close" variant="plain" label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceSunken,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
}));
