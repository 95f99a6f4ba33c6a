import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useScreenInsets } from '@/hooks/useScreenInsets';
import { OUTLINE_WIDTH, radius, SCREEN_PADDING, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

import { Section } from './Section';

interface ListGroup {
  id: string;
  items: readonly { id: string }[];
}

type ItemOf<Group extends ListGroup> = Group['items'][number];

/** `item` is null for the heading of `group`. */
interface ListCell<Group extends ListGroup> {
  group: Group;
  item: ItemOf<Group> | null;
}

interface GroupedListProps<Group extends ListGroup> {
  groups: readonly Group[];
  getTitle: (group: Group) => string;
  renderItem: (item: ItemOf<Group>) => ReactElement;
  renderEmptyGroup?: (group: Group) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualised list of a tab, which draws each group as a titled card of rows. */
export function GroupedList<Group extends ListGroup>({
  groups,
  getTitle,
  renderItem,
  renderEmptyGroup,
  header,
  footer,
  onEndReached,
}: GroupedListProps<Group>): ReactElement {
  const styles = useStyles();
  const { aboveTabBar } = useScreenInsets();
  const cells = useMemo(
    () =>
      groups.flatMap((group) =>
        [null, ...group.items].map((item): ListCell<Group> => ({ group, item })),
      ),
    [groups],
  );

  function renderCell({ group, item }: ListCell<Group>): ReactElement {
    if (item === null) {
      return (
        <View style={styles.heading}>
          <Section title={getTitle(group)}>
            {group.items.length === 0 && renderEmptyGroup?.(group)}
          </Section>
        </View>
      );
    }
    const isFirst = item === group.items[0];
    const isLast = item === group.items[group.items.length - 1];
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {renderItem(item)}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={({ item: cell }) => renderCell(cell)}
      keyExtractor={({ group, item }) => `${group.id}/${item?.id}`}
      getItemType={({ item }) => (item === null ? 'heading' : 'row')}
      ListHeaderComponent={header && <View style={styles.heading}>{header}</View>}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: aboveTabBar }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingBottom: 10 },
  row: { ...getOutlinedSurface(colors, 0), borderBottomWidth: 0 },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
