import AxeBuilder from '@axe-core/playwright';
import { card, openShelf, row } from './support/cards';
import { expect, test } from './support/fixtures';
import { allowFirstInstall, button, openTab, startInstall, toast } from './support/user-steps';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious fault on any screen in the ${colorScheme} theme`, async ({ page }) => {
    test.slow();
    const audit = async (landmark) => {
      await expect(landmark).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          String(landmark),
        )
        .toEqual([]);
    };
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto('/');
    await audit(row(page, 'For your languages'));
    await openShelf(page, 'Wedding');
    await audit(card(page, 'great-vibes'));
    await button(page, 'Writing system').click();
    await audit(page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await card(page, 'great-vibes').click();
    await button(page, 'Install').click();
    await allowFirstInstall(page);
    await audit(button(page, 'Installed'));
    await button(page, 'Try it').click();
    await audit(page.getByTestId('face-text'));
    await button(page, 'Back').click();
    await button(page, /^License/).click();
    await audit(button(page, 'Read it online'));
    await openTab(page, 'Search');
    await audit(row(page, 'Browse by style'));
    await button(page, 'Script').click();
    await audit(page.getByRole('radiogroup'));
    await openTab(page, 'Installed');
    await audit(button(page, 'Remove Great Vibes'));
    await openTab(page, 'Settings');
    await audit(page.getByRole('switch'));
    await button(page, 'Open-source licenses').click();
    await audit(button(page, 'date-fns, MIT'));
    await button(page, 'Back').click();
    await button(page, /^Language/).click();
    await audit(page.getByRole('radiogroup'));
  });
}

test('a font is found and installed with the keyboard alone', async ({ page, computer }) => {
  const choose = async (control, keys = '\n') => {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 150; presses += 1) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Shift+Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.type(keys);
  };
  await page.goto('/');
  await choose(page.getByRole('tab', { name: 'Search' }));
  await choose(page.getByRole('searchbox'), 'tangerine\n');
  await choose(button(page, /^Tangerine, /));
  await choose(button(page, 'Install'));
  await choose(button(page, 'Allow'));
  await choose(button(page, 'Got it'));
  expect(computer.fonts()).toHaveLength(2);
});

test('progress and the result are announced', async ({ page, catalog }) => {
  const download = catalog.stall(catalog.family('Great Vibes').styles[0], 0.6);
  await page.goto('/');
  await startInstall(page, 'Great Vibes');
  await expect(page.getByRole('main').getByRole('status')).toHaveText('Great Vibes, Installing 50%');
  download.finish();
  await button(page, 'Allow').click();
  await expect(toast(page)).toHaveText('Great Vibes is installed');
});
