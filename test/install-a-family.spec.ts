import { expect, test } from './support/fixtures';
import { downloadedSizes } from './support/private-files';
import {
  allowFirstInstall,
  button,
  installedCards,
  installFirstFamily,
  openFont,
  openTab,
  removeFamily,
  startInstall,
  systemAlert,
} from './support/user-steps';

test.beforeEach(({ page }) => page.goto('/'));

test('Montserrat installs as one family of 18 styles, outlasts a reload and is removed', async ({
  page,
  computer,
}) => {
  await installFirstFamily(page, 'Montserrat');
  expect(computer.fonts().map((font) => font.family)).toEqual(Array(18).fill('Montserrat'));
  expect(new Set(computer.fonts().map((font) => font.style)).size).toBe(18);

  await page.reload();
  await openTab(page, 'Installed');
  await expect(installedCards(page)).toHaveText([/Montserrat.*18 styles.*Installed/]);

  await removeFamily(page, 'Montserrat');
  await expect.poll(computer.fonts).toEqual([]);
});

test('check 6: the system asks once, and the family shows under Installed', async ({ page, computer }) => {
  await startInstall(page, 'Great Vibes');
  await expect(systemAlert(page)).toContainText('really be added to this computer');
  expect(computer.files()).toEqual([]);
  await allowFirstInstall(page);
  await expect(button(page, 'Installed')).toBeVisible();

  await page.reload();
  await startInstall(page, 'Tangerine');
  await expect(button(page, 'Installed')).toBeVisible();
  await expect(systemAlert(page)).toBeHidden();

  await openTab(page, 'Installed');
  await expect(installedCards(page)).toHaveText([/Tangerine.*Installed/, /Great Vibes.*Installed/]);
  await expect.poll(() => downloadedSizes(page)).toEqual([]);
});

test("check 7: another app's font picker lists every style", async ({ page, catalog, computer }) => {
  await installFirstFamily(page, 'Lora');

  const listed = computer.fonts().map(({ family, style }) => `${family} ${style}`);
  const published = catalog.family('Lora').styles.map(({ styleName }) => `Lora ${styleName}`);
  expect(listed.sort()).toEqual(published.sort());
  expect(listed).toContain('Lora Bold Italic');
});

test('three families download at once, and a fourth waits its turn', async ({ page, catalog, computer }) => {
  const names = ['Creepster', 'Eater', 'Lobster', 'Pacifico'];
  const styles = names.map((name) => catalog.family(name).styles[0]);
  const stalls = styles.map((style) => catalog.stall(style, 0.5));
  for (const name of names) await startInstall(page, name);

  await openTab(page, 'Installed');
  await expect(installedCards(page)).toContainText(['Waiting', ...Array(3).fill('Installing 50%')]);
  expect(catalog.requestsFor(styles[3].fileUrl)).toEqual([]);

  await button(page, 'Cancel Creepster').click();
  await expect(page.getByTestId('installed-pacifico')).toContainText('Installing 50%');

  stalls.forEach((stall) => stall.finish());
  await allowFirstInstall(page);
  await expect.poll(() => computer.fonts().map((font) => font.family)).toEqual(names.slice(1));
});

test('cancelling a download leaves nothing behind', async ({ page, catalog, computer }) => {
  const { sentBytes } = catalog.stall(catalog.family('Great Vibes').styles[0], 0.5);
  await startInstall(page, 'Great Vibes');
  await expect.poll(() => downloadedSizes(page)).toEqual([sentBytes]);

  await button(page, 'Cancel').click();

  await expect(button(page, 'Install')).toBeEnabled();
  await expect.poll(() => downloadedSizes(page)).toEqual([]);
  expect(computer.files()).toEqual([]);
});

test('Update swaps in the newer version, and keeps the old one until then', async ({
  page,
  catalog,
  computer,
}) => {
  await installFirstFamily(page, 'Tangerine');
  const family = catalog.family('Tangerine');
  const [regular] = family.styles;
  Object.assign(family, { version: 'without-bold', styles: [regular], totalBytes: regular.fileBytes });
  catalog.publish();
  const mend = catalog.answer(regular.fileUrl, (_, response) =>
    response.send(Buffer.alloc(regular.fileBytes)),
  );

  await page.reload();
  await openFont(page, 'Tangerine');
  await button(page, 'Update').click();
  await expect(button(page, 'Retry')).toBeVisible();
  expect(computer.fonts().map((font) => font.style)).toEqual(['Bold', 'Regular']);

  mend();
  await button(page, 'Retry').click();
  await expect(button(page, 'Installed')).toBeVisible();
  expect(computer.fonts().map((font) => font.style)).toEqual(['Regular']);
});

test.describe('on Windows', () => {
  test.use({ platform: 'win32' });

  test('the app says that the files are only saved, and where', async ({ page, computer }) => {
    await startInstall(page, 'Tangerine');
    await expect(systemAlert(page)).toContainText('Would Like to Save Fonts');
    await button(systemAlert(page), 'Allow').click();

    await expect(systemAlert(page)).toContainText('Tangerine Was Saved, Not Installed');
    await expect(systemAlert(page)).toContainText(computer.fontFolder.dir);
    expect(computer.files().filter((file) => file.endsWith('.ttf'))).toHaveLength(2);
  });
});
