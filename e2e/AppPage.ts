import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

import type { Language } from '@/domain/settings';
import { createI18n } from '@/i18n/createI18n';
import { NOW } from '@test/builders';

import { CLOCK_OFFSET_KEY } from '../dev/storageKeys';

export const PHONES = {
  '320x568': { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '430x932': { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

const BROWSER_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', de: 'de-DE' };

/** Longer than the app's animations and its double-tap interval. */
const SETTLE_DURATION_MS = 600;

export interface PhoneOptions {
  phone: keyof typeof PHONES;
  colorScheme: 'light' | 'dark';
  language: Language;
  reducedMotion: 'reduce' | 'no-preference';
  deviceScaleFactor: number;
}

type Role = Parameters<Page['getByRole']>[0];

/** Drives the dev entry in one browser context. Its clock starts at `NOW`. */
export class AppPage {
  readonly consoleErrors: string[] = [];

  private constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text());
    });
  }

  static async open(
    browser: Browser,
    url: string,
    { phone = '390x844', language = 'en', ...mediaOptions }: Partial<PhoneOptions> = {},
  ): Promise<AppPage> {
    const { viewport, insets } = PHONES[phone];
    const context = await browser.newContext({
      deviceScaleFactor: 2,
      ...mediaOptions,
      viewport,
      baseURL: url,
      locale: BROWSER_LOCALES[language],
      timezoneId: 'UTC',
    });
    context.setDefaultTimeout(20_000);
    await context.addInitScript(`localStorage['${CLOCK_OFFSET_KEY}'] ??= ${NOW} - Date.now()`);
    const app = new AppPage(await context.newPage(), createI18n(language).t);
    const session = await context.newCDPSession(app.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await app.restartApp();
    return app;
  }

  /** Finds the last control whose accessible name starts with `name`. */
  findControl(name: string, role: Role = 'button'): Locator {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedName}`) }).last();
  }

  async pressControl(name: string, role: Role = 'button'): Promise<void> {
    await this.findControl(name, role).click();
    await this.waitUntilSettled();
  }

  /** Both taps go to the same screen position, whatever is there by the second one. */
  async doubleTapButton(name: string): Promise<void> {
    const box = await this.findControl(name).boundingBox();
    const tap = { x: box.x + box.width / 2, y: box.y + box.height / 2, clickCount: 1 };
    const session = await this.page.context().newCDPSession(this.page);
    // Explicit timestamps keep the taps 100 ms apart on a slow machine.
    const startSeconds = Date.now() / 1000;
    for (const timestamp of [startSeconds, startSeconds + 0.1]) {
      for (const type of ['mousePressed', 'mouseReleased'] as const) {
        await session.send('Input.dispatchMouseEvent', { ...tap, type, button: 'left', timestamp });
      }
      await this.page.waitForTimeout(200);
    }
    await this.waitUntilSettled();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.findControl(label, 'textbox').fill(text);
  }

  async openTab(tab: 'now' | 'bag' | 'calendar' | 'repair'): Promise<void> {
    await this.pressControl(this.t(`common.tabs.${tab}`), 'tab');
  }

  findCurrentCard(): Locator {
    return this.page.getByTestId('task-card').filter({ has: this.page.getByRole('button') });
  }

  /** Rejects unless the card with `title` becomes the current one. */
  waitForCard(title: string): Promise<void> {
    return this.findCurrentCard().getByText(title, { exact: true }).waitFor();
  }

  waitForText(text: string): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async dragElement(element: Locator, offset: { x: number; y: number }): Promise<void> {
    await element.scrollIntoViewIfNeeded();
    const box = await element.boundingBox();
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.waitForTimeout(100);
    for (let step = 1; step <= 10; step += 1) {
      await this.page.mouse.move(
        start.x + (offset.x * step) / 10,
        start.y + (offset.y * step) / 10,
      );
      await this.page.waitForTimeout(20);
    }
    await this.page.mouse.up();
    await this.waitUntilSettled();
  }

  swipeToNextCard(): Promise<void> {
    return this.dragElement(this.findCurrentCard(), { x: -140, y: 0 });
  }

  async runDevCommand(name: string, role: Role = 'button'): Promise<void> {
    await this.findControl('Dev menu').click();
    await this.pressControl(name, role);
    if (await this.page.getByTestId('dev-menu').isVisible()) {
      await this.pressControl('Close the dev menu');
    }
    await this.waitUntilStarted();
  }

  async restartApp(): Promise<void> {
    await this.page.goto('/');
    await this.waitUntilStarted();
  }

  /** Rejects unless the centre of `element` comes into the viewport. Scrolls nothing. */
  async waitUntilInViewport(element: Locator): Promise<void> {
    await this.page.waitForFunction(
      (node) => {
        const { x, y, width, height } = node.getBoundingClientRect();
        return document.elementFromPoint(x + width / 2, y + height / 2) !== null;
      },
      await element.elementHandle(),
    );
  }

  waitUntilSettled(): Promise<void> {
    return this.page.waitForTimeout(SETTLE_DURATION_MS);
  }

  closeApp(): Promise<void> {
    return this.page.context().close();
  }

  private async waitUntilStarted(): Promise<void> {
    await this.page.getByRole('heading').first().waitFor();
    await this.waitUntilSettled();
  }
}
