import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { lightColors } from '@/theme/colors';

import { launchChromium } from './launchChromium';

interface AppIcon {
  fileName: string;
  sizePx: number;
  artName: string;
  /** The width of the art as a fraction of `sizePx`. */
  artScale: number;
  /** The image is transparent without it. */
  backgroundColor?: string;
  isMonochrome?: boolean;
}

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

/** Keeps the art inside the 66 dp circle that every mask of a 108 dp adaptive icon shows. */
const ADAPTIVE_ART_SCALE = 0.55;

const APP_ICONS: AppIcon[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    artName: 'frog-icon',
    artScale: 0.86,
    backgroundColor: lightColors.highlight,
  },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    artName: 'frog-icon',
    artScale: ADAPTIVE_ART_SCALE,
  },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    artName: 'frog-icon',
    artScale: ADAPTIVE_ART_SCALE,
    isMonochrome: true,
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    artName: 'frog-icon',
    artScale: 1,
    isMonochrome: true,
  },
  { fileName: 'splash.png', sizePx: 1024, artName: 'frog', artScale: 1 },
];

/**
 * Android draws a monochrome icon from its alpha channel alone. `skin` selects the pixels where
 * green exceeds red, and `pupils` the dark pixels above the nostrils. The rest is transparent.
 */
const MONOCHROME_FILTER = `
  <svg width="0" height="0" style="position: absolute">
    <filter id="monochrome" color-interpolation-filters="sRGB" primitiveUnits="objectBoundingBox">
      <feColorMatrix in="SourceGraphic" result="skin"
        values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  -4 4 0 0 -0.23" />
      <feColorMatrix in="SourceGraphic" result="pupils" y="0" height="0.42"
        values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 -1.25 0 0 1.25" />
      <feComposite in="skin" in2="pupils" operator="over" />
      <feComposite in2="SourceAlpha" operator="in" />
    </filter>
  </svg>`;

function buildIconHtml(icon: AppIcon): string {
  const artSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'art', `${icon.artName}.svg`), 'utf8');
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; }
      body { background: ${icon.backgroundColor ?? 'none'}; }
      main { display: grid; width: ${icon.artScale * icon.sizePx}px; }
      main { filter: ${icon.isMonochrome ? 'url(#monochrome)' : 'none'}; }
    </style>
    ${MONOCHROME_FILTER}
    <main>${artSvg}</main>`;
}

async function renderIcon(page: Page, icon: AppIcon): Promise<void> {
  await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
  await page.setContent(buildIconHtml(icon));
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, 'images', icon.fileName),
    omitBackground: icon.backgroundColor === undefined,
  });
}

async function generateAppIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of APP_ICONS) await renderIcon(page, icon);
  } finally {
    await browser.close();
  }
}

void generateAppIcons();
