import type { Translations } from '../en';
import { bag } from './bag';
import { calendar } from './calendar';
import { common } from './common';
import { contexts } from './contexts';
import { editor } from './editor';
import { errors } from './errors';
import { legal } from './legal';
import { notifications } from './notifications';
import { now } from './now';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { repair } from './repair';
import { settings } from './settings';
import { task } from './task';
import { time } from './time';
import { widget } from './widget';

/** Model-translated from English. */
export const es: Translations = {
  bag,
  calendar,
  common,
  contexts,
  editor,
  errors,
  legal,
  notifications,
  now,
  onboarding,
  paywall,
  repair,
  settings,
  task,
  time,
  widget,
};
