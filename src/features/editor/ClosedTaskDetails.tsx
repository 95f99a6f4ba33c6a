import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { TypeTile } from '@/components/TypeTile';
import type { Task } from '@/domain/task';
import { reopenTask } from '@/domain/taskEditing';
import { hasPassed } from '@/domain/time';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useSavedMessage } from '@/hooks/useSavedMessage';
import { useTaskAction } from '@/hooks/useTaskAction';
import { useTaskDescriber } from '@/hooks/useTaskDescriber';

/** The record and the actions of a finished or removed task. With a draft, the editor stays open. */
export function ClosedTaskDetails({
  task,
  hasDraft,
}: {
  task: Task;
  hasDraft: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTimePhrase } = useFormatter();
  const { describeSize } = useTaskDescriber();
  const now = useNow();
  const runTaskAction = useTaskAction();
  const getSavedMessage = useSavedMessage();
  const closeScreen = useCloseScreen();
  const isRemoved = task.status === 'removed';
  const items = [
    ...task.bites.map(({ id, title, done }) => ({ id, title, isChecked: done })),
    ...task.options.map(({ id, label, chosen }) => ({ id, title: label, isChecked: chosen })),
  ];

  function describeReopening(): string {
    const { deadline } = reopenTask(task, now);
    if (deadline !== null && deadline !== task.deadline) {
      return t('editor.reopen.withNewDeadline', { when: formatDateTimePhrase(deadline, now) });
    }
    return t(hasPassed(deadline, now) ? 'editor.reopen.toRepair' : 'editor.reopen.toQueue');
  }

  function submitReopening(): void {
    runTaskAction((actions) => actions.reopenTask(task.id), {
      getMessage: (savedTask) =>
        getSavedMessage(t(isRemoved ? 'editor.restored' : 'editor.reopened'), savedTask),
      onSaved: hasDraft ? undefined : closeScreen,
    });
  }

  function openTaskCopy(): void {
    const href = { pathname: '/task/new', params: { copyOfTaskId: task.id } };
    if (hasDraft) router.navigate(href);
    else router.replace(href);
  }

  return (
    <>
      <RowGroup>
        <Row
          leading={<TypeTile type={task.type} />}
          title={t(`common.types.${task.type}`)}
          value={describeSize(task) ?? undefined}
        />
        {items.map(({ id, title, isChecked }) => (
          <Row
            key={id}
            title={title}
            leading={
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isChecked ? 'brand' : 'outlineStrong'}
              />
            }
          />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          leading={<IconTile icon="arrow-undo" tone="brand" />}
          title={t(isRemoved ? 'editor.restore' : 'editor.reopen.action')}
          detail={describeReopening()}
          onPress={submitReopening}
        />
        <Row
          leading={<IconTile icon="copy" tone="elephant" />}
          title={t('editor.addAgain')}
          detail={t('editor.addAgainDetail')}
          onPress={openTaskCopy}
        />
      </RowGroup>
    </>
  );
}
