import { changeDevSettings } from './support/dev-settings';
import { expect, test } from './support/fixtures';
import {
  button,
  installedCards,
  installFirstFamily,
  openDevPanel,
  openTab,
  removeFamily,
  sheet,
  startInstall,
  toast,
} from './support/user-steps';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await installFirstFamily(page, 'Tangerine');
  await openTab(page, 'Installed');
});

async function reopenInstalled(page) {
  await page.reload();
  await openTab(page, 'Installed');
}

test("check 10: a confirmed Remove takes the family off the list and out of other apps' pickers", async ({
  page,
  computer,
}) => {
  await button(page, 'Remove Tangerine').click();
  await button(sheet(page, 'Remove Tangerine?'), 'Cancel').click();
  expect(computer.fonts()).toHaveLength(2);

  await removeFamily(page, 'Tangerine');

  await expect(page.getByText('No fonts installed yet')).toBeVisible();
  expect(computer.fonts()).toEqual([]);
  expect(computer.files()).toEqual([]);
});

test('Remove all takes every family away', async ({ page, computer }) => {
  await startInstall(page, 'Great Vibes');
  await expect.poll(computer.fonts).toHaveLength(3);
  await openTab(page, 'Installed');

  await button(page, 'Remove all').click();
  await button(page.getByRole('dialog'), 'Remove').click();

  await expect(page.getByText('No fonts installed yet')).toBeVisible();
  expect(computer.files()).toEqual([]);
});

test('a removal that the system refuses leaves the family installed, and says so', async ({
  page,
  computer,
}) => {
  await changeDevSettings(page, { refuse: true });

  await removeFamily(page, 'Tangerine');

  await expect(toast(page)).toContainText('Tangerine could not be removed');
  await expect(installedCards(page)).toHaveText([/Tangerine.*Installed/]);
  expect(computer.fonts()).toHaveLength(2);
});

test('a family deleted outside the app leaves the list', async ({ page, computer }) => {
  computer.deleteFont('Tangerine-Regular.ttf');
  computer.deleteFont('Tangerine-Bold.ttf');

  await reopenInstalled(page);

  await expect(page.getByText('No fonts installed yet')).toBeVisible();
});

test('a family partly deleted outside the app can be made whole again', async ({ page, computer }) => {
  computer.deleteFont('Tangerine-Bold.ttf');
  await reopenInstalled(page);
  await expect(installedCards(page)).toContainText(['Some of its styles are no longer on this device.']);

  await button(page, 'Retry Tangerine').click();

  await expect(installedCards(page)).toHaveText([/Tangerine.*Installed/]);
  expect(computer.fonts().map((font) => font.style)).toEqual(['Bold', 'Regular']);
});

test('a family that has left the catalog can still be removed', async ({ page, catalog, computer }) => {
  catalog.manifest.families = catalog.manifest.families.filter(({ name }) => name !== 'Tangerine');
  catalog.publish();
  await reopenInstalled(page);
  await expect(button(page, /^Tangerine, /)).toBeDisabled();

  await removeFamily(page, 'Tangerine');

  await expect.poll(computer.files).toEqual([]);
});

test("a family is found again after the app's data is erased, and can be removed", async ({
  page,
  computer,
}) => {
  const panel = await openDevPanel(page);
  await Promise.all([page.waitForEvent('load'), button(panel, 'Erase app data').click()]);
  await openTab(page, 'Installed');

  await removeFamily(page, 'Tangerine');

  await expect.poll(computer.files).toEqual([]);
});
