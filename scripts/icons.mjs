// Renders every PNG in assets/ from assets/mark.svg.
import { readFile, writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.mjs';

const ASSETS = new URL('../assets/', import.meta.url);
const NAVY = '#0C1420';

// An adaptive icon is 108 dp wide. Launchers show 72 of them and never crop the central 66.
const ADAPTIVE_SHARE = 54 / 108;

// `markShare` and `cornerShare` are fractions of the image's width.
const IMAGES = [
  { file: 'icon.png', size: 1024, markShare: 0.74, background: NAVY },
  { file: 'adaptive-foreground.png', size: 1024, markShare: ADAPTIVE_SHARE },
  { file: 'adaptive-monochrome.png', size: 1024, markShare: ADAPTIVE_SHARE, tint: 'white' },
  { file: 'splash.png', size: 512, markShare: 1 },
  { file: 'favicon.png', size: 96, markShare: 0.875, background: NAVY, cornerShare: 0.22 },
  { file: 'mark.png', size: 216, markShare: 0.74, background: NAVY, cornerShare: 0.22 },
];

function tileHtml(mark, { markShare, background = 'transparent', cornerShare = 0, tint }) {
  return `<!doctype html>
    <style>
      body { margin: 0 }
      div {
        display: grid;
        place-items: center;
        height: 100vh;
        border-radius: ${cornerShare * 100}%;
        background: ${background};
      }
      svg { width: ${markShare * 100}%; ${tint ? `fill: ${tint}; stroke: ${tint}` : ''} }
    </style>
    <div>${mark}</div>`;
}

const mark = await readFile(new URL('mark.svg', ASSETS), 'utf8');
const browser = await chromium.launch(launchOptions);
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(tileHtml(mark, image));
    await writeFile(new URL(image.file, ASSETS), await page.screenshot({ omitBackground: true }));
    console.log(`assets/${image.file}`);
  }
} finally {
  await browser.close();
}
