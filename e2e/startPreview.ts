import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveFiles from 'serve-handler';

import { AppPage, type PhoneOptions } from './AppPage';
import { launchChromium } from '../scripts/launchChromium';

/** Serves the exported dev entry on loopback, and launches Chromium. */
export async function startPreview() {
  const server = createServer((request, response) =>
    serveFiles(request, response, {
      public: path.resolve(__dirname, '../dev/dist'),
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  const browser = await launchChromium();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    /** Opens a fresh install with its own storage. */
    openApp: (options?: Partial<PhoneOptions>) => AppPage.open(browser, url, options),
    stopPreview: async () => {
      await browser.close();
      server.close();
    },
  };
}
