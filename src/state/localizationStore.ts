import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/domain/settings';
import { createI18n, resolveLanguage } from '@/i18n/createI18n';
import { createFormatter, type Formatter } from '@/i18n/formatter';

import type { DeviceState } from './deviceStore';
import type { SettingsState } from './settingsStore';

export interface LocalizationState {
  language: Language;
  i18n: i18n;
  formatter: Formatter;
}

/** A derived store: it is rebuilt when the language setting or the phone's locale changes. */
export function createLocalizationStore(
  settingsStore: StoreApi<SettingsState>,
  deviceStore: StoreApi<DeviceState>,
): StoreApi<LocalizationState> {
  function deriveState(): LocalizationState {
    const { locale } = deviceStore.getState();
    const { settings } = settingsStore.getState();
    const language = resolveLanguage(settings.language, locale.languageCodes);
    const instance = createI18n(language);
    return { language, i18n: instance, formatter: createFormatter(instance.t, language, locale) };
  }

  const store = createStore(deriveState);
  settingsStore.subscribe((state, previous) => {
    if (state.settings.language !== previous.settings.language) store.setState(deriveState());
  });
  deviceStore.subscribe((state, previous) => {
    if (state.locale !== previous.locale) store.setState(deriveState());
  });
  return store;
}
