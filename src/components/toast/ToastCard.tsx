import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { hideToast, type ToastContent } from '@/services/toast';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/dimensions';
import { durations } from '@/theme/motion';
import { getFloatingShadow } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ENTERING = FadeInUp.duration(durations.fade);

export function ToastCard({ kind, message, detail, action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View entering={ENTERING} style={styles.card}>
      <Touchable feedback="fade" role="alert" onPress={hideToast} style={styles.content}>
        <Icon
          name={kind === 'error' ? 'alert-circle' : 'checkmark-circle'}
          size={22}
          color="onInverse"
        />
        <View style={styles.text}>
          <AppText variant="rowTitle" color="onInverse">
            {message}
          </AppText>
          {detail && (
            <AppText variant="detail" color="onInverse" numberOfLines={1}>
              {detail}
            </AppText>
          )}
        </View>
      </Touchable>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="rowTitle" color="inverseAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...getFloatingShadow(colors),
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.inverse,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
}));
