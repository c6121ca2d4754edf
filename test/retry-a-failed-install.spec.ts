import { changeDevSettings } from './support/dev-settings';
import { expect, test } from './support/fixtures';
import { downloadedSizes } from './support/private-files';
import { allowFirstInstall, button, sheet, startInstall, systemAlert } from './support/user-steps';

async function expectFailure(page, sentence) {
  await expect(page.getByText(sentence, { exact: true })).toBeVisible();
  await expect(button(page, 'Retry')).toBeEnabled();
}

test.beforeEach(({ page }) => page.goto('/'));

test('check 8: a denied prompt is explained, and Retry asks again', async ({ page, computer }) => {
  await startInstall(page, 'Tangerine');
  await button(systemAlert(page), "Don't Allow").click();

  await button(sheet(page, 'Allow Letterloft to add fonts'), 'Not now').click();
  await expectFailure(page, 'Letterloft was not allowed to add this font.');
  expect(computer.files()).toEqual([]);

  await button(page, 'Retry').click();
  await allowFirstInstall(page);
  expect(computer.fonts()).toHaveLength(2);
});

test('check 12: one wrong byte in one style installs nothing and leaves no file', async ({
  page,
  catalog,
  computer,
}) => {
  const [regular, bold] = catalog.family('Tangerine').styles;
  const damaged = catalog.bytesOf(bold);
  damaged[damaged.length - 1] ^= 1;
  let sendBold;
  const boldMayArrive = new Promise((resolve) => (sendBold = resolve));
  catalog.answer(bold.fileUrl, (_, response) => boldMayArrive.then(() => response.send(damaged)));

  await startInstall(page, 'Tangerine');
  await expect.poll(() => downloadedSizes(page)).toEqual([regular.fileBytes]);
  sendBold();

  await expectFailure(page, 'The font files arrived damaged.');
  await expect.poll(() => downloadedSizes(page)).toEqual([]);
  expect(computer.files()).toEqual([]);
});

test('a style that another font has taken is named, and that font is left alone', async ({
  page,
  catalog,
  computer,
}) => {
  const [, bold] = catalog.family('Tangerine').styles;
  computer.addFont(catalog.fileOf(bold.fileUrl));
  const before = computer.files();

  await startInstall(page, 'Tangerine');
  await button(systemAlert(page), 'Allow').click();

  await expectFailure(page, 'Another font on this device already has the name Tangerine Bold.');
  expect(computer.files()).toEqual(before);
});

test('with too little space nothing is downloaded, until there is room', async ({
  page,
  catalog,
  computer,
}) => {
  await changeDevSettings(page, { lowSpace: true });
  await startInstall(page, 'Tangerine');
  await expectFailure(page, 'There is not enough free space on this device.');
  expect(catalog.requests.filter(({ url }) => url.endsWith('.ttf'))).toEqual([]);

  await changeDevSettings(page, { lowSpace: false });
  await button(page, 'Retry').click();
  await allowFirstInstall(page);
  expect(computer.fonts()).toHaveLength(2);
});

test('a server error is retried without troubling the user', async ({ page, catalog, allowConsole }) => {
  allowConsole(/status of 503/);
  const [{ fileUrl }] = catalog.family('Great Vibes').styles;
  const recover = catalog.answer(fileUrl, (_, response) => {
    recover();
    response.sendStatus(503);
  });

  await startInstall(page, 'Great Vibes');
  await allowFirstInstall(page);

  expect(catalog.requestsFor(fileUrl).map(({ status }) => status)).toEqual([503, 200]);
});
