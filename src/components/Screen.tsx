import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useScreenInsets } from '@/hooks/useScreenInsets';
import { SCREEN_PADDING, spacing } from '@/theme/dimensions';
import { createThemedStyles } from '@/theme/useTheme';

/** Keeps the row below a focused field, such as its error or "Add a bite", above the keyboard. */
const FOCUSED_FIELD_MARGIN = 80;

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, the children fill the screen and set their own padding. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  children: ReactNode;
}

/** Owns the background, the safe areas, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? insets.aboveTabBar : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.md : bottomInset },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.sm }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas, overflow: 'hidden' },
  header: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: 14, paddingHorizontal: SCREEN_PADDING },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
    backgroundColor: colors.canvas,
  },
}));
