import { format } from 'node:util';

import { configureGlobal } from 'fast-check';

import { setTimeZone } from '../timeZone';

configureGlobal({ seed: 20270108 });

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useRealTimers();
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(() => {
  setTimeZone('UTC');
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
