import { AxeBuilder } from '@axe-core/playwright';

import { aLedger, dailySessions } from '../test/builders';

import { expect, test } from './fixtures';
import { TOURS } from './tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function controlsSmallerThanAThumb() {
  const controls =
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return [...document.querySelectorAll(controls)]
    .filter(
      (control) =>
        control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const theme of ['dark', 'light']) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name}, ${theme}: WCAG 2.2 AA and 44-point targets`, async ({ player, page }) => {
      test.slow();
      async function audit(screen) {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .withTags(WCAG_AA)
          .analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(controlsSmallerThanAThumb), screen).toEqual([]);
      }
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await tour(player, audit, theme);
    });
  }
}

test('the keyboard works the controls, and a dialog holds the focus and returns it', async ({
  player,
  page,
}) => {
  await player.startWith(aLedger({ sessions: dailySessions([1]) }));
  await player.find('tab', 'History').press('Enter');
  await player.find('radio', '30d').press('Space');
  await expect(player.find('radio', '30d')).toBeChecked();

  await player.button('Venue').press('Enter');
  for (let presses = 0; presses < 6; presses++) {
    await page.keyboard.press('Tab');
    await expect(player.dialog.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(player.button('Venue')).toBeFocused();
});
