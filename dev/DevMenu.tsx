import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useColors } from '@/theme/useTheme';

import { BillingSection } from './BillingSection';
import type { DevDependencies } from './createDevDependencies';
import type { DataSet } from './data/dataSet';
import { generateTasks } from './data/generatedTasks';
import { buildLongTextTasks } from './data/longText';
import { buildSampleWeek } from './data/sampleWeek';
import {
  advanceClock,
  loadDataSet,
  resetToFreshInstall,
  toggleExactAlarms,
  togglePermission,
} from './devCommands';
import { OutputSections } from './OutputSections';

const DATA_SETS: Record<string, (now: number) => DataSet> = {
  'Sample week': buildSampleWeek,
  'No tasks': () => ({ contexts: [], tasks: [] }),
  'Longest text': buildLongTextTasks,
  '1,000 tasks': (now) =>
    generateTasks({ now, openCount: 1000, completedCount: 10_000, getRandom: Math.random }),
};

const CLOCK_STEPS = {
  '+2 min': 2 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+3 days': 3 * DAY_MS,
  '+16 days': 16 * DAY_MS,
};

export type DevCommand = () => unknown;

interface DevMenuProps {
  dependencies: DevDependencies;
  /** Closes the app, runs `command` and starts the app again. */
  onRestart: (command: DevCommand) => void;
  onClose: () => void;
}

export function DevMenu({ dependencies, onRestart, onClose }: DevMenuProps): ReactElement {
  const { clock, notifier } = dependencies;
  const isPermissionGranted = notifier.permission === 'granted';

  function renderCommand(label: string, command: DevCommand): ReactElement {
    return <Chip key={label} role="button" label={label} onPress={() => onRestart(command)} />;
  }

  return (
    <ScrollView
      testID="dev-menu"
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().canvas }]}
      contentContainerStyle={styles.content}
    >
      <ScreenHeader title="Dev menu">
        <IconButton icon="close" label="Close the dev menu" onPress={onClose} />
      </ScreenHeader>
      <Section title="Replace all data">
        <ChipGroup>
          {Object.entries(DATA_SETS).map(([label, buildDataSet]) =>
            renderCommand(label, () => loadDataSet(dependencies, buildDataSet)),
          )}
          {renderCommand('Reset to a fresh install', () => resetToFreshInstall(dependencies))}
        </ChipGroup>
      </Section>
      <Section title={`Clock: ${new Date(clock.getTime()).toLocaleString()}`}>
        <ChipGroup>
          {Object.entries(CLOCK_STEPS).map(([label, duration]) =>
            renderCommand(label, () => advanceClock(dependencies, duration)),
          )}
        </ChipGroup>
      </Section>
      <BillingSection billing={dependencies.billing} />
      <Section title="System">
        <ChipGroup>
          {renderCommand(`${isPermissionGranted ? 'Deny' : 'Allow'} notifications`, () =>
            togglePermission(dependencies),
          )}
          {renderCommand(`${notifier.hasExactAlarmGrant ? 'Deny' : 'Allow'} exact alarms`, () =>
            toggleExactAlarms(dependencies),
          )}
          {renderCommand('Fail to open the database', dependencies.failNextDatabaseOpen)}
        </ChipGroup>
      </Section>
      <OutputSections dependencies={dependencies} onClose={onClose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: 20, paddingVertical: 56 },
});
