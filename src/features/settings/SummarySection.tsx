import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeRow } from '@/components/fields/TimeRow';
import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useSettingsStore } from '@/state/AppContext';

export function SummarySection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.summary.title')}>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="sunny" tone="plain" />}
          title={t('settings.summary.toggle')}
          isOn={settings.summaryEnabled}
          onChange={(summaryEnabled) => updateSettings({ summaryEnabled })}
        />
        {settings.summaryEnabled && (
          <TimeRow
            leading={<IconTile icon="time" tone="plain" />}
            label={t('time.timeLabel')}
            value={settings.summaryTime}
            onChange={(summaryTime) => updateSettings({ summaryTime })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
