import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageIndicator } from '@/components/pager/PageIndicator';
import { Pager } from '@/components/pager/Pager';
import { Screen } from '@/components/Screen';
import type { Task } from '@/domain/task';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { SCREEN_PADDING, spacing } from '@/theme/dimensions';

import { ActionBar } from './ActionBar';
import { EmptyQueue } from './EmptyQueue';
import { NowHeader } from './NowHeader';
import { TaskCard } from './TaskCard';
import { TaskSheet, type TaskSheetRequest } from './TaskSheet';
import { useQueue } from './useQueue';
import { useTaskCompletion } from './useTaskCompletion';

export function NowScreen(): ReactElement {
  const { aboveTabBar } = useScreenInsets();
  const { rankedTasks, selectedIndex, selectIndex } = useQueue();
  const { exitingTask, lastBiteTaskId, completeNextStep } = useTaskCompletion(rankedTasks);
  const [sheetRequest, setSheetRequest] = useState<TaskSheetRequest | null>(null);
  const currentTask = rankedTasks[selectedIndex] ?? exitingTask;

  // A sheet never carries over to another task, such as when its own task expires.
  if (sheetRequest && sheetRequest.taskId !== currentTask?.id) setSheetRequest(null);

  function renderCard(task: Task): ReactElement {
    return (
      <TaskCard
        task={task}
        isFirst={task === rankedTasks[0]}
        isCompleted={task === exitingTask}
        isAfterBite={task.id === lastBiteTaskId && rankedTasks.length > 1}
        onShowNextTask={() => selectIndex(selectedIndex + 1)}
        onShowScore={() => setSheetRequest({ kind: 'score', taskId: task.id })}
      />
    );
  }

  return (
    <Screen header={<NowHeader />} isScrollable={!currentTask} hasTabBar>
      {currentTask ? (
        <View style={[styles.queue, { paddingBottom: aboveTabBar }]}>
          <Pager
            items={rankedTasks}
            index={selectedIndex}
            onIndexChange={selectIndex}
            renderItem={renderCard}
            gap={SCREEN_PADDING / 2}
            exitingItem={exitingTask}
          />
          <View style={styles.indicator}>
            {rankedTasks.length > 1 && (
              <PageIndicator
                index={selectedIndex}
                count={rankedTasks.length}
                onIndexChange={selectIndex}
              />
            )}
          </View>
          <ActionBar
            task={currentTask}
            onDelay={() => setSheetRequest({ kind: 'delay', taskId: currentTask.id })}
            onDecide={() => setSheetRequest({ kind: 'decide', taskId: currentTask.id })}
            onDone={() => completeNextStep(currentTask)}
          />
          {sheetRequest && (
            <TaskSheet
              kind={sheetRequest.kind}
              task={currentTask}
              nextTask={rankedTasks[selectedIndex + 1]}
              onClose={() => setSheetRequest(null)}
            />
          )}
        </View>
      ) : (
        <EmptyQueue />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  queue: { flex: 1 },
  // The indicator's touch target overlaps the card and the action bar.
  indicator: { justifyContent: 'center', minHeight: spacing.xxxl, marginVertical: -spacing.sm },
});
