export const LANGUAGES = ['en', 'es', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  summaryEnabled: boolean;
  /** "HH:mm", local time. */
  summaryTime: string;
  currentContextId: string | null;
  onboardingDone: boolean;
  language: Language | 'system';
  /** Now announces the Oranges that defaulted after this instant. */
  defaultsSeenAt: number;
}

export const DEFAULT_SETTINGS: Settings = {
  summaryEnabled: true,
  summaryTime: '08:00',
  currentContextId: null,
  onboardingDone: false,
  language: 'system',
  defaultsSeenAt: 0,
};
