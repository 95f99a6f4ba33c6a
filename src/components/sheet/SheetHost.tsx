import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/**
 * Renders the sheets of one stack screen above it, and hides the screen from screen readers
 * meanwhile. Each native modal needs its own host, because it covers the root view.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <GestureHandlerRootView>
      <RegisterSheetContext value={registerSheet}>
        <PortalProvider>
          <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.screen}>
            {children}
          </View>
        </PortalProvider>
      </RegisterSheetContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
