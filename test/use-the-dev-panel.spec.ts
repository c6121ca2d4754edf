import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import {
  button,
  installFirstFamily,
  openDevPanel,
  openTab,
  sheet,
  startInstall,
  toast,
} from './support/user-steps';

test.beforeEach(({ page }) => page.goto('/'));

test('the panel stays clear of the app, closed or open, at any width', async ({ page }) => {
  const opener = page.getByRole('button', { name: 'Dev panel' });
  await expect(opener).toHaveAttribute('aria-expanded', 'false');
  for (const width of [320, 320, 1280, 1280]) {
    await page.setViewportSize({ width, height: 640 });
    await opener.click();
    const tabs = await page.getByRole('tablist').boundingBox();
    expect((await opener.boundingBox()).y).toBeGreaterThanOrEqual(tabs.y + tabs.height);
  }
});

test('axe finds no fault in the panel, light or dark', async ({ page }) => {
  await openDevPanel(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).include('.dev-panel').analyze()).violations).toEqual([]);
  }
});

test('the date, languages and route take effect and survive a reload', async ({ page }) => {
  const panel = await openDevPanel(page);
  await panel.getByLabel('Date').fill('2027-12-01');
  await expect(page.getByText('until Jan 7').first()).toBeVisible();

  await panel.getByLabel('Route').selectOption('Android');
  await expect(page.getByRole('tab', { name: 'Saved' })).toBeVisible();
  await expect(page.getByText('until Jan 7').first()).toBeVisible();

  await openDevPanel(page);
  await panel.getByLabel('Languages').fill('Hebrew');
  await expect(panel).toContainText('Type language tags');
  await panel.getByLabel('Languages').fill('he_IL, en');
  await expect(page.getByRole('tab').first()).toHaveText(/\p{Script=Hebrew}/u);
});

test('each fault makes an install fail in its own way', async ({ page, computer }) => {
  const panel = await openDevPanel(page);
  await panel.getByLabel('Wrong-hash family').selectOption('Tangerine');
  await startInstall(page, 'Tangerine');
  await expect(toast(page)).toContainText('arrived damaged');
  await panel.getByLabel('Wrong-hash family').selectOption('None');

  const retryWith = async (fault) => {
    await panel.getByLabel(fault).check();
    await button(page, 'Retry').click();
  };
  await retryWith('Refuse');
  await expect(toast(page)).toContainText('did not accept');
  await retryWith('Conflict');
  await expect(toast(page)).toContainText('already has the name Tangerine Regular');
  await retryWith('Deny');
  await expect(sheet(page, 'Allow Letterloft to add fonts')).toBeVisible();
  expect(computer.files()).toEqual([]);
});

test('the log holds only what happened after the user agreed to share usage', async ({ page }) => {
  await installFirstFamily(page, 'Tangerine');
  const panel = await openDevPanel(page);
  await expect(panel).toContainText('No events');

  await openTab(page, 'Settings');
  await page.getByRole('switch').click();
  await startInstall(page, 'Great Vibes');

  await expect(panel.getByRole('listitem').last()).toHaveText('{"name":"installed","route":"system"}');
});
