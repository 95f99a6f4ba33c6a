// Renders assets/art to the PNG files of both widgets.
import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import { TASK_TYPES } from '@/domain/task';
import { lightColors } from '@/theme/colors';

import { launchChromium } from './launchChromium';

const IOS_DIRECTORY = 'assets/widget';
const ANDROID_DIRECTORY = 'modules/android-widget/android/src/main/res/drawable-xxhdpi';
const PIXELS_PER_POINT = 3;

/** `size` is the largest displayed size, in points. */
const IMAGES = [
  ...[...TASK_TYPES, 'frog-asleep'].map((name) => ({ name, size: 128 })),
  ...TASK_TYPES.map((type) => ({ name: `${type}-icon`, size: 56 })),
];

function buildArtHtml(name: string, size: number): string {
  const svg = readFileSync(`assets/art/${name}.svg`, 'utf8');
  return `<div style="flex: none; width: ${size}px; height: ${size}px">${svg}</div>`;
}

/** The widget picker of Android 11 and earlier shows an image instead of a layout. */
function buildPreviewHtml(): string {
  const fontData = readFileSync('assets/fonts/Nunito-ExtraBold.ttf', 'base64');
  const { frog, frogTint, textPrimary } = lightColors;
  return `
    <style>@font-face { font-family: Nunito; src: url(data:font/ttf;base64,${fontData}) }</style>
    <div style="display: flex; align-items: center; gap: 14px; width: 306px; padding: 16px;
        border-radius: 24px; background: ${frogTint}; color: ${frog}; font: 13px Nunito">
      ${buildArtHtml('frog', 116)}
      <div style="display: grid; gap: 4px">
        <div style="font-size: 12px; letter-spacing: 1px">NEXT · FROG</div>
        <div style="font-size: 20px; color: ${textPrimary}">Call the dentist about the bill</div>
        <div>Due Fri 12:00</div>
      </div>
    </div>`;
}

async function renderPng(page: Page, html: string, path: string): Promise<void> {
  await page.setContent(html);
  await page.locator('body > div').screenshot({ path, omitBackground: true });
}

async function generateWidgetImages(): Promise<void> {
  mkdirSync(ANDROID_DIRECTORY, { recursive: true });
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ deviceScaleFactor: PIXELS_PER_POINT });
    for (const { name, size } of IMAGES) {
      const iosPath = `${IOS_DIRECTORY}/${name}.png`;
      await renderPng(page, buildArtHtml(name, size), iosPath);
      copyFileSync(iosPath, `${ANDROID_DIRECTORY}/widget_${name.replace('-', '_')}.png`);
    }
    await renderPng(page, buildPreviewHtml(), `${ANDROID_DIRECTORY}/widget_preview.png`);
  } finally {
    await browser.close();
  }
}

void generateWidgetImages();
