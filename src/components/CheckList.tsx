import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function CheckList({ items }: { items: string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Icon name="checkmark-circle" size={22} color="brand" />
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, maxWidth: '100%' },
  item: { flexDirection: 'row', gap: 10 },
  text: { flexShrink: 1 },
});
