import { CONTEXT_LIMITS } from '@/domain/context';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { TASK_LIMITS } from '@/domain/validation';
import { buildElephant, buildOrange, buildTask, HOME } from '@test/builders';

import type { DataSet } from './dataSet';

const FILLER =
  ' and then confirm every remaining detail with the Hausverwaltungsgesellschaft in writing';

function padText(text: string, length: number): string {
  return text.padEnd(length, FILLER).trim();
}

/** Tasks with every text field at its maximum length. */
export function buildLongTextTasks(now: number): DataSet {
  const context = { ...HOME, name: padText('Workshop', CONTEXT_LIMITS.nameLength) };
  const getFields = (title: string) => ({
    title: padText(title, TASK_LIMITS.titleLength),
    notes: padText('Read the letter', TASK_LIMITS.notesLength),
    createdAt: now - 2 * DAY_MS,
    availableFrom: now - 2 * DAY_MS,
    estimateMin: TASK_LIMITS.estimateMin - 1,
    contextId: context.id,
  });

  return {
    contexts: [context],
    tasks: [
      buildOrange({
        ...getFields('Choose a contractor'),
        deadline: now + 5 * HOUR_MS,
        optionLabels: ['Wait', 'Accept', 'Decline', 'Negotiate', 'Ask again'].map((label) =>
          padText(label, TASK_LIMITS.optionLabelLength),
        ),
      }),
      buildElephant({
        ...getFields('Renovate the flat'),
        doneCount: 8,
        biteTitles: Array.from({ length: 20 }, (_, index) =>
          padText(`Measure room ${index + 1}`, TASK_LIMITS.biteTitleLength),
        ),
      }),
      buildTask({ ...getFields('Dispute the invoice'), deadline: now - DAY_MS }),
    ],
  };
}
