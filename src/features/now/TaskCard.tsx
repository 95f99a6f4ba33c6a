import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Scene } from '@/components/art/Scene';
import { Touchable } from '@/components/Touchable';
import type { Task } from '@/domain/task';
import { openTaskEditor } from '@/services/navigation';
import { radius, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

import { FallbackPanel } from './FallbackPanel';
import { FrogPanel } from './FrogPanel';
import { NextBitePanel } from './NextBitePanel';
import { ReasonRow } from './ReasonRow';
import { TaskTags } from './TaskTags';

const LONG_TITLE_LENGTH = 50;

interface TaskCardProps {
  task: Task;
  isFirst: boolean;
  isCompleted: boolean;
  /** Offers "Enough for now" on an Elephant. */
  isAfterBite: boolean;
  onMoveOn: () => void;
  onExplain: () => void;
}

export function TaskCard({
  task,
  isFirst,
  isCompleted,
  isAfterBite,
  onMoveOn,
  onExplain,
}: TaskCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="task-card" style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.grow}>
        <Touchable
          accessibilityHint={t('now.editHint')}
          feedback="fade"
          onPress={() => openTaskEditor(task.id)}
          style={styles.grow}
        >
          <Scene
            character={isCompleted && task.type === 'frog' ? 'frogHappy' : task.type}
            tone={task.type}
            isHopping={isCompleted}
            style={styles.grow}
          >
            <View style={styles.typeLabel}>
              <AppText variant="label" color={task.type}>
                {t(`common.types.${task.type}`)}
              </AppText>
            </View>
          </Scene>
          <View style={styles.summary}>
            <AppText
              testID="task-title"
              variant={task.title.length > LONG_TITLE_LENGTH ? 'sheetTitle' : 'taskTitle'}
            >
              {task.title}
            </AppText>
            <TaskTags task={task} />
            {task.notes !== null && (
              <AppText variant="detail" color="textSecondary" numberOfLines={2}>
                {task.notes}
              </AppText>
            )}
          </View>
        </Touchable>
        <View style={styles.panel}>
          {task.type === 'frog' && <FrogPanel task={task} onMoveOn={onMoveOn} />}
          {task.type === 'elephant' && (
            <NextBitePanel task={task} onMoveOn={isAfterBite ? onMoveOn : undefined} />
          )}
          {task.type === 'orange' && <FallbackPanel task={task} />}
        </View>
        <ReasonRow task={task} isFirst={isFirst} onPress={onExplain} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getOutlinedSurface(colors, radius.hero), flex: 1, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  typeLabel: {
    alignSelf: 'flex-start',
    margin: 14,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  summary: { gap: 10, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  panel: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
}));
