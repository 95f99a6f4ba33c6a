import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { GroupedList } from '@/components/GroupedList';
import { LoadErrorState } from '@/components/LoadErrorState';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { TaskRow } from '@/components/TaskRow';
import type { BagGroup, BagSegment } from '@/domain/bag';
import type { Task } from '@/domain/task';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { useTaskDescriber } from '@/hooks/useTaskDescriber';
import { joinDetails } from '@/i18n/taskDescriber';
import { SCREEN_PADDING } from '@/theme/dimensions';

import { EmptyBag } from './EmptyBag';
import { useBagGroups } from './useBagGroups';
import { WeekSummary } from './WeekSummary';

export function BagList({
  segment,
  searchQuery,
}: {
  segment: BagSegment;
  searchQuery: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatter();
  const { describeUnavailability, describeDeadline, describeSize } = useTaskDescriber();
  const { aboveTabBar } = useScreenInsets();
  const now = useNow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { data: groups, hasFailed, retryQuery, loadNextPage } = useBagGroups(segment, searchQuery);

  function getGroupTitle({ heading }: BagGroup): string {
    if (typeof heading === 'string') return t(`bag.groups.${heading}`);
    return segment === 'queued' && isSameDay(heading, now)
      ? t('bag.laterToday')
      : formatDayHeading(heading, now);
  }

  function renderTask(task: Task): ReactElement {
    const status = describeUnavailability(task) ?? describeDeadline(task) ?? t('bag.ready');
    return (
      <TaskRow
        task={task}
        detail={joinDetails(status, task.completedAt === null && describeSize(task))}
      />
    );
  }

  if (!groups || groups.length === 0) {
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: isKeyboardVisible ? 0 : 1,
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: aboveTabBar,
        }}
      >
        {groups && <EmptyBag segment={segment} searchQuery={searchQuery} />}
        {!groups &&
          (hasFailed ? (
            <LoadErrorState kind="database" onRetry={retryQuery} />
          ) : (
            <LoadingIndicator />
          ))}
      </ScrollView>
    );
  }
  return (
    <GroupedList
      groups={groups}
      getTitle={getGroupTitle}
      renderItem={renderTask}
      header={segment === 'completed' && searchQuery === '' ? <WeekSummary /> : null}
      onEndReached={loadNextPage}
    />
  );
}
