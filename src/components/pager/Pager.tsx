import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SCREEN_PADDING } from '@/theme/dimensions';
import { SPRING_CONFIG } from '@/theme/motion';

import { ADJACENT_PAGE_SCALE, PagerPage } from './PagerPage';

const ACTIVATION_DISTANCE = 12;
const END_RESISTANCE = 0.25;
/** A release pages when the drag, projected this far ahead, exceeds this share of the stride. */
const PROJECTION_SECONDS = 0.15;
const PAGING_RATIO = 0.25;

interface PagerProps<Item> {
  items: readonly Item[];
  index: number;
  onIndexChange: (index: number) => void;
  renderItem: (item: Item) => ReactNode;
  /** The space between pages. Below `SCREEN_PADDING`, the edges of adjacent pages are visible. */
  gap: number;
  /** An item that has left `items`. It lifts away, mounted instead of the previous page. */
  exitingItem?: Item;
}

/** A horizontal swipe through `items` that mounts at most three pages. */
export function Pager<Item extends { id: string }>({
  items,
  index,
  onIndexChange,
  renderItem,
  gap,
  exitingItem,
}: PagerProps<Item>): ReactElement {
  const pageWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const stride = (pageWidth * (1 + ADJACENT_PAGE_SCALE)) / 2 + gap;
  const dragX = useSharedValue(0);
  const hasPrevious = index > 0;
  const hasNext = index < items.length - 1;

  const panGesture = Gesture.Pan()
    .withTestId('pager')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const canPage = translationX < 0 ? hasNext : hasPrevious;
      dragX.set(canPage ? translationX : translationX * END_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      const canPage = isCompleted && (projectedX < 0 ? hasNext : hasPrevious);
      dragX.set(withSpring(0, { ...SPRING_CONFIG, velocity: canPage ? velocityX : 0 }));
      if (canPage && Math.abs(projectedX) > stride * PAGING_RATIO) {
        scheduleOnRN(onIndexChange, index - Math.sign(projectedX));
      }
    });

  const pages = [
    exitingItem ? { item: exitingItem, slot: 0 } : { item: items[index - 1], slot: -1 },
    { item: items[index], slot: 0 },
    { item: items[index + 1], slot: 1 },
  ];

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.pager}>
        {pages.map(
          ({ item, slot }) =>
            item && (
              <PagerPage
                key={item.id}
                slot={slot}
                stride={stride}
                dragX={dragX}
                isExiting={item === exitingItem}
              >
                {renderItem(item)}
              </PagerPage>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
