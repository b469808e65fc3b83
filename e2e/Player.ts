import { expect } from '@playwright/test';

import { aBackup } from '../test/builders';

/** The app as a player uses it: by touch, and by the names that a screen reader speaks. */
export class Player {
  constructor(page) {
    this.page = page;
  }

  find(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Dialogs come last in the page, so this is the topmost button of that name. */
  button(name) {
    return this.find('button', name).last();
  }

  field(name) {
    return this.find('textbox', name);
  }

  text(content) {
    return this.page.getByText(content).filter({ visible: true });
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  get chart() {
    return this.find('slider', /^Profit trend/);
  }

  get tooltip() {
    return this.button(/^Open session/);
  }

  get sessionRows() {
    return this.find('button', /, (\d+h|\d+m|\d+h \d+m)$/);
  }

  tap(name) {
    return this.button(name).tap();
  }

  choose(name) {
    return this.find('radio', name).or(this.find('checkbox', name)).tap();
  }

  openTab(name) {
    return this.find('tab', name).tap();
  }

  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  /** Expects figures by their spoken names, such as "Balance, $1,000.00". */
  async sees(...names) {
    for (const name of names)
      await expect(this.find('group', name).or(this.find('button', name))).toBeVisible();
  }

  async seesError(message) {
    await expect(this.page.getByRole('alert').filter({ hasText: message })).toBeInViewport();
  }

  async seesNoDialog() {
    await expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  async confirm(name) {
    await this.tap(name);
    await this.seesNoDialog();
  }

  async onboard(bankroll = '1000') {
    await this.page.goto('/');
    await this.fill({ 'Starting bankroll': bankroll });
    await this.tap('Get started');
  }

  async pickBackup(contents, name = 'backup.json') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Import a backup');
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
  }

  async startWith(ledger) {
    await this.page.goto('/');
    await this.pickBackup(JSON.stringify(aBackup(ledger)));
    await this.confirm('Replace');
  }

  async exportBackup(button = 'Export a backup') {
    const started = this.page.waitForEvent('download');
    await this.tap(button);
    const download = await started;
    const chunks = await (await download.createReadStream()).toArray();
    return { name: download.suggestedFilename(), text: Buffer.concat(chunks).toString() };
  }

  async erase() {
    await this.tap('Erase all data');
    await this.fill({ 'Type DELETE to confirm': 'DELETE' });
    await this.confirm('Erase');
  }

  /** Opens a sheet, and waits until it has focused a field and takes taps. */
  async openSheet(button = 'New session') {
    await this.tap(button);
    await expect(this.page.locator('input:focus')).toBeInViewport();
    await this.button('Close').hover({ trial: true });
  }

  async enterSession({ choices = [], length, ...fields }) {
    await this.openSheet();
    for (const choice of choices) await this.choose(choice);
    await this.fill(fields);
    if (length) await this.tap(length);
  }

  async logSession(entry) {
    await this.enterSession(entry);
    await this.confirm('Save');
  }

  /** The browser's own button. `page.goBack` would wait for a page that a sheet holds back. */
  async goBack() {
    const browser = await this.page.context().newCDPSession(this.page);
    const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }

  /** A finger that stays down between moves. */
  async touch(start) {
    const input = await this.page.context().newCDPSession(this.page);
    const send = (type, ...touchPoints) =>
      input.send('Input.dispatchTouchEvent', { type, touchPoints });
    let at = start;
    await send('touchStart', at);
    return {
      async moveTo({ x = at.x, y = at.y }, steps = 8) {
        const from = at;
        for (let step = 1; step <= steps; step++) {
          at = {
            x: from.x + ((x - from.x) * step) / steps,
            y: from.y + ((y - from.y) * step) / steps,
          };
          await send('touchMove', at);
        }
      },
      lift: () => send('touchEnd'),
    };
  }
}
