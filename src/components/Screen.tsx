import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useScreenInsets } from '@/hooks/useScreenInsets';
import { SCREEN_PADDING, spacing } from '@/theme/dimensions';
import { createThemedStyles } from '@/theme/useTheme';

import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, the children fill the screen and set their own padding. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  /** Each change scrolls to the topmost validation error. */
  submitCount?: number;
  children: ReactNode;
}

/** Owns the background, the safe areas, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  submitCount,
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
        <FormScrollView
          submitCount={submitCount}
          footerHeight={footerHeight}
          paddingBottom={footer ? spacing.md : bottomInset}
        >
          {children}
        </FormScrollView>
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

  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
    backgroundColor: colors.canvas,
  },
}));
