import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius } from '@/theme/dimensions';
import { createThemedStyles } from '@/theme/useTheme';

import { Touchable } from '../Touchable';

const MAX_DOT_COUNT = 5;

interface PageIndicatorProps {
  index: number;
  count: number;
  onIndexChange: (index: number) => void;
}

/** Its left and right halves are Previous and Next buttons, for paging without a gesture. */
export function PageIndicator({ index, count, onIndexChange }: PageIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dotCount = Math.min(count, MAX_DOT_COUNT);
  const firstIndex = Math.max(0, Math.min(index - Math.floor(dotCount / 2), count - dotCount));

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('common.pageOf', { position: index + 1, total: count })}
        style={styles.dots}
      >
        {Array.from({ length: dotCount }, (_, offset) => (
          <View
            key={offset}
            style={[styles.dot, firstIndex + offset === index && styles.currentDot]}
          />
        ))}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.buttons]}>
        <Touchable
          aria-label={t('common.previousCard')}
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
          style={styles.button}
        />
        <Touchable
          aria-label={t('common.nextCard')}
          disabled={index === count - 1}
          onPress={() => onIndexChange(index + 1)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 2 * MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineStrong,
    opacity: 0.5,
  },
  currentDot: { width: 22, backgroundColor: colors.brand, opacity: 1 },
  buttons: { flexDirection: 'row' },
  button: { flex: 1 },
}));
