import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Scene } from '@/components/art/Scene';
import { Touchable } from '@/components/Touchable';
import { TypeTile } from '@/components/TypeTile';
import type { Task } from '@/domain/task';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { openTaskEditor } from '@/services/navigation';
import { radius, spacing } from '@/theme/dimensions';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

import { TaskTags } from './TaskTags';

const LONG_TITLE_LENGTH = 50;
const MIN_SCENE_HEIGHT = 50;

interface TaskSummaryProps {
  task: Task;
  isCompleted: boolean;
  horizontalPadding: number;
}

/** The part of the card that opens Edit. The scene takes the remaining height, if there is any. */
export function TaskSummary({
  task,
  isCompleted,
  horizontalPadding,
}: TaskSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSmallTitle = useIsCompactLayout() || task.title.length > LONG_TITLE_LENGTH;
  const [hasScene, setHasScene] = useState(true);
  const typeName = t(`common.types.${task.type}`);

  return (
    <Touchable
      accessibilityHint={t('now.editHint')}
      feedback="fade"
      onPress={() => openTaskEditor(task.id)}
      style={[styles.grow, !hasScene && styles.textFirst]}
    >
      <View
        onLayout={({ nativeEvent }) => setHasScene(nativeEvent.layout.height >= MIN_SCENE_HEIGHT)}
        style={styles.grow}
      >
        {hasScene && (
          <Scene
            character={isCompleted && task.type === 'frog' ? 'frogHappy' : task.type}
            tone={task.type}
            isHopping={isCompleted}
            style={StyleSheet.absoluteFill}
          >
            <View style={styles.typeLabel}>
              <AppText
                variant="label"
                color={task.type}
                maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
              >
                {typeName}
              </AppText>
            </View>
          </Scene>
        )}
      </View>
      <View style={[styles.text, { paddingHorizontal: horizontalPadding }]}>
        <View style={styles.titleRow}>
          <AppText
            testID="task-title"
            variant={hasSmallTitle ? 'sheetTitle' : 'taskTitle'}
            style={styles.title}
          >
            {task.title}
          </AppText>
          {!hasScene && (
            <View role="img" aria-label={typeName} collapsable={false}>
              <TypeTile type={task.type} />
            </View>
          )}
        </View>
        <TaskTags task={task} />
        {task.notes !== null && (
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {task.notes}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grow: { flexGrow: 1 },
  textFirst: { flexDirection: 'column-reverse' },
  typeLabel: {
    alignSelf: 'flex-start',
    marginLeft: 14,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.sm, paddingTop: 14 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1, alignSelf: 'center' },
}));
