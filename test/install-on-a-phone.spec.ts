import { expect, test } from './support/fixtures';
import { privateFiles } from './support/private-files';
import {
  allowFirstInstall,
  button,
  installedCards,
  installFirstFamily,
  openDevPanel,
  openFont,
  openTab,
  removeFamily,
  sheet,
  startInstall,
  systemAlert,
} from './support/user-steps';

test.beforeEach(({ page }) => page.goto('/'));

test.describe('iOS, in one tap', () => {
  test.use({ devSettings: { route: 'pack' } });

  test('a family is installed and removed', async ({ page, computer }) => {
    await startInstall(page, 'Tangerine');
    await button(systemAlert(page), 'Allow').click();
    await expect(sheet(page, 'Where to find it')).toContainText('iOS Fonts');
    expect(computer.files()).toEqual([]);

    await page.reload();
    const inSettings = button(await openDevPanel(page), 'Remove Tangerine in Settings');
    await expect(inSettings).toBeVisible();
    await openTab(page, 'Installed');
    await removeFamily(page, 'Tangerine');
    await expect(page.getByText('No fonts installed yet')).toBeVisible();
    await expect(inSettings).toBeHidden();
  });

  test('a family removed in Settings is gone on return to the app', async ({ page }) => {
    await installFirstFamily(page, 'Tangerine');

    await button(await openDevPanel(page), 'Remove Tangerine in Settings').click();

    await expect(button(page, 'Install')).toBeEnabled();
  });
});

test.describe('iOS, through a profile', () => {
  test.use({ devSettings: { route: 'profile' } });

  test.beforeEach(async ({ page }) => {
    await startInstall(page, 'Tangerine');
    await button(sheet(page, 'Install through Settings'), 'Continue').click();
    await button(systemAlert(page), 'Close').click();
    await expect(sheet(page, 'Finish in Settings')).toContainText('Profile Downloaded');
  });

  test('a family is installed and removed in Settings', async ({ page }) => {
    const panel = await openDevPanel(page);
    await button(panel, 'Install the Tangerine profile').click();
    await button(sheet(page, 'Where to find it'), 'Got it').click();
    await openTab(page, 'Installed');
    await expect(installedCards(page)).toHaveText([/Tangerine.*Installed/]);

    await removeFamily(page, 'Tangerine');
    await expect(sheet(page, 'Remove it in Settings')).toContainText('Remove Profile');
    await button(panel, 'Remove the Tangerine profile').click();
    await expect(page.getByText('No fonts installed yet')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('the app stops waiting for a profile that is never installed', async ({ page }) => {
    await page.clock.setSystemTime(Date.now() + 15 * 60_000);

    await expect(
      page.getByText('The profile was not installed in Settings in time.', { exact: true }),
    ).toBeVisible();
    await expect(button(page, 'Retry')).toBeEnabled();
  });
});

test.describe('Android', () => {
  test.use({ devSettings: { route: 'folder' } });

  const FONTS = 'folder/shared/Fonts/';
  const savedFiles = async (page) =>
    Object.keys(await privateFiles(page, FONTS))
      .map((path) => path.slice(FONTS.length))
      .sort();

  test.beforeEach(async ({ page }) => {
    await openFont(page, 'Tangerine');
    await button(page, 'Save').click();
    await button(sheet(page, 'Save fonts to a folder'), 'Choose folder').click();
  });

  test('a family is saved with its licence, and removed', async ({ page }) => {
    await allowFirstInstall(page);
    await expect(button(page, 'Saved')).toBeVisible();
    expect(await savedFiles(page)).toEqual([
      'Tangerine-Bold.ttf',
      'Tangerine-Regular.ttf',
      'tangerine-license.txt',
    ]);

    await openTab(page, 'Saved');
    await removeFamily(page, 'Tangerine');
    await expect(page.getByText('No fonts saved yet')).toBeVisible();
    expect(await savedFiles(page)).toEqual([]);
  });

  test('a cancelled folder picker is explained, and Retry opens it again', async ({ page }) => {
    await button(systemAlert(page), 'Cancel').click();

    await button(sheet(page, 'Choose a Fonts folder'), 'Retry').click();
    await allowFirstInstall(page);

    expect(await savedFiles(page)).toHaveLength(3);
  });

  test('after access to the folder is revoked, removing asks for it again', async ({ page }) => {
    await allowFirstInstall(page);
    await button(await openDevPanel(page), 'Revoke folder access').click();

    await removeFamily(page, 'Tangerine');
    await button(systemAlert(page), 'Allow').click();

    await expect(button(page, 'Save')).toBeEnabled();
    expect(await savedFiles(page)).toEqual([]);
  });
});
