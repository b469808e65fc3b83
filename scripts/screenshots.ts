// Builds the demo and photographs it for the README.
import { execFileSync } from 'node:child_process';

import { chromium } from '@playwright/test';

import { Player } from '../e2e/Player';
import { NOW } from '../test/builders';

import { launchOptions, phone } from './chromium.mjs';
import { serve } from './serve.mjs';

async function main() {
  execFileSync(process.execPath, ['../scripts/expo.mjs', 'export', '--platform', 'web'], {
    cwd: 'dev',
    stdio: 'inherit',
  });
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ ...phone, deviceScaleFactor: 2, reducedMotion: 'reduce' });
  const player = new Player(page);
  async function photograph(name) {
    // Long enough for a toast to leave.
    await page.clock.runFor(7000);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.clock.install({ time: NOW });
  await page.goto(await serve('dev/dist'));
  await player.openSheet();
  await player.tap('+$200 rebuy');
  await player.tap('3h');
  await page.keyboard.type('150');
  await photograph('entry');
  await player.confirm('Save');
  await player.button('New session').blur();
  await photograph('dashboard');

  await player.openTab('Stats');
  await player.find('heading', 'Calendar').waitFor();
  await player.chart.tap();
  await photograph('stats');

  await player.openTab('Settings');
  await player.choose('Light');
  await player.openTab('History');
  await photograph('history');
  await browser.close();
}

main();
