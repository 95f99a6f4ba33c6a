import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import type { AppPage, PhoneOptions } from '../AppPage';
import { startPreview } from '../startPreview';

const previewPromise = startPreview();

after(async () => (await previewPromise).stopPreview());

/** Defines a test that starts on a fresh install and fails on any console error. */
export function defineFlow(
  title: string,
  runFlow: (app: AppPage) => Promise<void>,
  options?: Partial<PhoneOptions>,
): void {
  test(title, async (context) => {
    const app = await (await previewPromise).openApp(options);
    context.after(() => app.closeApp());
    await runFlow(app);
    assert.deepEqual(app.consoleErrors, []);
  });
}
