import { common } from './common';
import { notifications } from './notifications';
import { time } from './time';
import { widget } from './widget';

export const en = { common, notifications, time, widget };

/** The other languages are typed against English, so a missing key fails the type check. */
export type Translations = typeof en;
