import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { CharacterCard } from '@/components/CharacterCard';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { listRepairTasks } from '@/domain/repair';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { useTaskStore } from '@/state/AppContext';
import { SCREEN_PADDING, spacing } from '@/theme/dimensions';

import { FixListSheet } from './FixListSheet';
import { RepairCard } from './RepairCard';

const MAX_UNFOLDED_COUNT = 5;
const FOLDED_COUNT = 3;

export function RepairScreen(): ReactElement {
  const { t } = useTranslation();
  const { aboveTabBar } = useScreenInsets();
  const openTasks = useDeferredValue(useTaskStore((state) => state.openTasks));
  const tasks = useMemo(() => listRepairTasks(openTasks), [openTasks]);
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheetTaskId, setSheetTaskId] = useState<string | null>(null);
  const sheetTask = tasks.find(({ id }) => id === sheetTaskId);
  const isFoldable = tasks.length > MAX_UNFOLDED_COUNT;
  const isFolded = isFoldable && !isExpanded;
  const header = <ScreenHeader title={t('repair.title')} />;

  if (tasks.length === 0) {
    return (
      <Screen header={header} hasTabBar>
        <EmptyState
          character="toolbox"
          tone="orange"
          title={t('repair.empty.title')}
          message={t('repair.empty.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} hasTabBar>
      <Animated.FlatList
        data={isFolded ? tasks.slice(0, FOLDED_COUNT) : tasks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RepairCard task={item} onShowOtherFixes={() => setSheetTaskId(item.id)} />
        )}
        ListHeaderComponent={
          <CharacterCard
            character="toolbox"
            tone="orange"
            title={
              isFolded ? t('repair.folded.title') : t('repair.intro.title', { count: tasks.length })
            }
            message={t(isFolded ? 'repair.folded.message' : 'repair.intro.message')}
          />
        }
        ListFooterComponent={
          isFoldable ? (
            <Button
              variant="secondary"
              size="small"
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={
                isExpanded
                  ? t('repair.showFewer')
                  : t('repair.showMore', { count: tasks.length - FOLDED_COUNT })
              }
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.foldButton}
            />
          ) : null
        }
        itemLayoutAnimation={LinearTransition}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: aboveTabBar }}
      />
      {sheetTask && <FixListSheet task={sheetTask} onClose={() => setSheetTaskId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  foldButton: { marginTop: spacing.lg },
});
