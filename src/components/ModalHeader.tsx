import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/dimensions';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { CloseButton } from './CloseButton';

/** Close, a centred title, and `children` as the trailing control. */
export function ModalHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <CloseButton />
      <AppText
        variant="modalTitle"
        role="heading"
        isCentered
        maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
