import { expect, test } from './support/fixtures';
import { downloadedSizes } from './support/private-files';
import { allowFirstInstall, button, openDevPanel, startInstall, systemAlert } from './support/user-steps';

/** One file of several megabytes. */
const LARGE_FAMILY = 'Zhi Mang Xing';

test.beforeEach(({ page }) => page.goto('/'));

test('check 9: a download cut off at 40% resumes from that byte', async ({
  page,
  context,
  catalog,
  computer,
  allowConsole,
}) => {
  allowConsole(/net::ERR_(INTERNET_DISCONNECTED|CONTENT_LENGTH_MISMATCH)/);
  const [style] = catalog.family(LARGE_FAMILY).styles;
  const stall = catalog.stall(style, 0.4);
  await startInstall(page, LARGE_FAMILY);
  await expect.poll(() => downloadedSizes(page)).toEqual([stall.sentBytes]);

  await context.setOffline(true);
  stall.drop();
  await expect(button(page, 'Paused at 40%')).toBeVisible();
  await context.setOffline(false);

  await expect(systemAlert(page)).toBeVisible();
  expect(catalog.requestsFor(style.fileUrl).at(-1)).toMatchObject({
    range: `bytes=${stall.sentBytes}-`,
    status: 206,
  });
  expect(await downloadedSizes(page)).toEqual([style.fileBytes]);
  await allowFirstInstall(page);
  expect(computer.fonts()).toMatchObject([{ family: LARGE_FAMILY }]);
});

test('a reload in mid-download carries on from the bytes already held', async ({
  page,
  catalog,
  computer,
}) => {
  const [style] = catalog.family(LARGE_FAMILY).styles;
  const stall = catalog.stall(style, 0.4);
  await startInstall(page, LARGE_FAMILY);
  await expect.poll(() => downloadedSizes(page)).toEqual([stall.sentBytes]);

  await page.reload();
  stall.finish();

  await allowFirstInstall(page);
  expect(catalog.requestsFor(style.fileUrl).at(-1)?.range).toBe(`bytes=${stall.sentBytes}-`);
  expect(computer.fonts()).toMatchObject([{ family: LARGE_FAMILY }]);
  await expect.poll(() => downloadedSizes(page)).toEqual([]);
});

test("a reload at the system's prompt asks again, and downloads nothing twice", async ({
  page,
  catalog,
  computer,
}) => {
  await startInstall(page, 'Tangerine');
  await expect(systemAlert(page)).toBeVisible();

  await page.reload();

  await allowFirstInstall(page);
  expect(computer.fonts()).toHaveLength(2);
  expect(catalog.requests.filter(({ url }) => url.endsWith('.ttf'))).toHaveLength(2);
});

test('a family of many files survives a slow network, going offline and a reload', async ({
  page,
  catalog,
  computer,
}) => {
  const panel = await openDevPanel(page);
  await panel.getByLabel('Slow network').check();
  await startInstall(page, 'Montserrat');
  await expect(button(page, /^Installing \d\d%$/)).toBeVisible();
  await panel.getByLabel('Offline').check();
  await expect(button(page, /^Paused at \d\d%$/)).toBeVisible();

  await page.reload();
  await openDevPanel(page);
  await panel.getByLabel('Slow network').uncheck();
  await panel.getByLabel('Offline').uncheck();

  await allowFirstInstall(page);
  expect(computer.fonts()).toHaveLength(18);
  expect(catalog.requests.map(({ status }) => status)).toContain(206);
  await expect.poll(() => downloadedSizes(page)).toEqual([]);
});
