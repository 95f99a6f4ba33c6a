import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { joinDetails } from '@/i18n/taskDescriber';

import type { DevDependencies } from './createDevDependencies';

interface OutputSectionsProps {
  dependencies: DevDependencies;
  onClose: () => void;
}

/** Shows what the app has handed to the widget and to the notifier. */
export function OutputSections({
  dependencies: { clock, notifier, widgetPublisher },
  onClose,
}: OutputSectionsProps): ReactElement {
  const entry = widgetPublisher.getEntryAt(clock.getTime());
  return (
    <>
      {entry && (
        <Section title={`Widget: ${widgetPublisher.entries.length} timeline entries`}>
          <RowGroup>
            <Row
              title={entry.title}
              detail={joinDetails(entry.typeLabel, entry.deadlineLabel) || undefined}
              onPress={() => {
                onClose();
                widgetPublisher.tapWidget(entry.taskId);
              }}
            />
          </RowGroup>
        </Section>
      )}
      <Section title={`Scheduled notifications: ${notifier.scheduled.length}`}>
        <RowGroup>
          {notifier.scheduled.map(({ id, fireAt, title, body }) => (
            <Row key={id} title={title} detail={body} value={new Date(fireAt).toLocaleString()} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
