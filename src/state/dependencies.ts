import type { ComponentType } from 'react';

import type { Database } from '@/data/database';
import type { KeyValueStorage } from '@/data/keyValueStorage';
import type { Billing } from '@/services/billing/billing';
import type { Clock } from '@/services/clock';
import type { Device } from '@/services/device';
import type { ErrorReporter } from '@/services/errors/errorReporter';
import type { Notifier } from '@/services/notifications/notifier';
import type { WidgetPublisher } from '@/services/widget/widgetPublisher';

export interface TimePickerProps {
  label: string;
  /** "HH:mm". */
  value: string;
  onChange: (value: string) => void;
}

/** Everything that an entry point hands to the app. */
export interface AppDependencies {
  openDatabase: () => Promise<Database>;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  device: Device;
  notifier: Notifier;
  billing: Billing;
  widgetPublisher: WidgetPublisher;
  errorReporter: ErrorReporter;
  TimePicker: ComponentType<TimePickerProps>;
}
