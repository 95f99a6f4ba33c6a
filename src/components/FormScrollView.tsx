import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SCREEN_PADDING } from '@/theme/dimensions';

/** Keeps the row below a focused field, such as its error or "Add a bite", above the keyboard. */
const FOCUSED_FIELD_MARGIN = 80;
/** Keeps the field above an error message visible. */
const ERROR_MARGIN = 220;

/** The mounted views that mark a validation error. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

interface FormScrollViewProps {
  /** Each change scrolls to the topmost error. */
  submitCount: number | undefined;
  footerHeight: number;
  paddingBottom: number;
  children: ReactNode;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Keeps the focused field above the keyboard, and brings validation errors into view. */
export function FormScrollView({
  submitCount,
  footerHeight,
  paddingBottom,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_MARGIN) }),
    );
  }, [errorViews, submitCount]);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 14, paddingHorizontal: SCREEN_PADDING },
});
