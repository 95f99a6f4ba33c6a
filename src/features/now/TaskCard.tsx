import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Task } from '@/domain/task';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { radius, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

import { FallbackPanel } from './FallbackPanel';
import { FrogPanel } from './FrogPanel';
import { NextBitePanel } from './NextBitePanel';
import { ReasonRow } from './ReasonRow';
import { TaskSummary } from './TaskSummary';

interface TaskCardProps {
  task: Task;
  isFirst: boolean;
  isCompleted: boolean;
  /** Offers "Enough for now" on an Elephant. */
  isAfterBite: boolean;
  onShowNextTask: () => void;
  onShowScore: () => void;
}

export function TaskCard({
  task,
  isFirst,
  isCompleted,
  isAfterBite,
  onShowNextTask,
  onShowScore,
}: TaskCardProps): ReactElement {
  const styles = useStyles();
  const padding = useIsCompactLayout() ? 14 : spacing.xl;
  return (
    <View testID="task-card" style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <TaskSummary task={task} isCompleted={isCompleted} horizontalPadding={padding} />
        <View style={[styles.panel, { paddingHorizontal: padding }]}>
          {task.type === 'frog' && <FrogPanel task={task} onShowNextTask={onShowNextTask} />}
          {task.type === 'elephant' && (
            <NextBitePanel task={task} onShowNextTask={isAfterBite ? onShowNextTask : undefined} />
          )}
          {task.type === 'orange' && <FallbackPanel task={task} />}
        </View>
        <ReasonRow task={task} isFirst={isFirst} onPress={onShowScore} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getOutlinedSurface(colors, radius.hero), flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
  panel: { paddingBottom: 14 },
}));
