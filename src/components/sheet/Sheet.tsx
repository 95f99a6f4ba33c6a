import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion, SlideOutDown } from 'react-native-reanimated';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { radius, SCREEN_PADDING, spacing } from '@/theme/dimensions';
import { durations } from '@/theme/motion';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { RegisterSheetContext } from './SheetHost';

const BACKDROP_ENTERING = FadeIn.duration(durations.fade).reduceMotion(ReduceMotion.Never);
const BACKDROP_EXITING = FadeOut.duration(durations.fade).reduceMotion(ReduceMotion.Never);
const SHEET_EXITING = SlideOutDown.duration(durations.sheet);

interface SheetProps {
  title: string;
  subtitle?: string;
  scrollRef?: Ref<BottomSheetScrollViewMethods>;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Text fields belong on a modal screen instead. */
export function Sheet({ title, subtitle, scrollRef, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const registerSheet = use(RegisterSheetContext);

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet?.();
  }, [registerSheet]);

  useAndroidBackButton(onClose);

  return (
    <Portal>
      <Animated.View
        entering={BACKDROP_ENTERING}
        exiting={BACKDROP_EXITING}
        aria-hidden
        style={StyleSheet.absoluteFill}
      >
        <Touchable feedback="fade" onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        exiting={SHEET_EXITING}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.container]}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <BottomSheetScrollView
            ref={scrollRef}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
          >
            <View>
              <View style={styles.handle} />
              <View style={styles.titleRow}>
                <AppText variant="sheetTitle" role="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              {subtitle && (
                <AppText color="textSecondary" style={styles.subtitle}>
                  {subtitle}
                </AppText>
              )}
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  container: { pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colors.canvas,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingTop: 10 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineStrong,
    opacity: 0.5,
  },
  titleRow: { flexDirection: 'row', marginTop: spacing.sm, marginRight: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
  subtitle: { marginTop: -spacing.xs },
}));
