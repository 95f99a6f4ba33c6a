import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { RadioRow } from '@/components/RadioRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/sheet/Sheet';
import { LANGUAGES, type Language } from '@/domain/settings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useLocalizationStore, useSettingsStore } from '@/state/AppContext';

/** Not translated, so that a user can find their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', de: 'Deutsch' };

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const activeLanguage = useLocalizationStore((state) => state.language);
  const languageSetting = useSettingsStore((state) => state.settings.language);
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row
        leading={<IconTile icon="language" tone="elephant" />}
        title={t('settings.language')}
        value={LANGUAGE_NAMES[activeLanguage]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {(['system', ...LANGUAGES] as const).map((language) => (
              <RadioRow
                key={language}
                title={
                  language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language]
                }
                isSelected={language === languageSetting}
                onPress={() => {
                  setIsSheetOpen(false);
                  updateSettings({ language });
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
