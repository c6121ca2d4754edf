import { detailsUrl } from '@letterloft/catalog';
import { row } from './support/cards';
import { changeDevSettings } from './support/dev-settings';
import { expect, test } from './support/fixtures';
import { privateFiles } from './support/private-files';
import { button, openFont, toast } from './support/user-steps';

async function openAndCache(page) {
  await page.goto('/');
  await expect
    .poll(async () => Object.values(await privateFiles(page, 'system/documents/'))[0])
    .toBeGreaterThan(0);
}

test('check 1: a first launch with no network asks for one, and Retry loads the shelves', async ({
  page,
  allowConsole,
}) => {
  allowConsole(/ERR_INTERNET_DISCONNECTED/);
  await page.route('/catalog/**', (route) => route.abort('internetdisconnected'));
  await page.goto('/');
  await expect(page.getByText('Catalog needs a connection')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(row(page, 'For your languages')).toBeVisible();
});

test('a Wi-Fi sign-in page is not a catalog', async ({ page, catalog }) => {
  catalog.answer('manifest.json', (_, response) => response.send('<h1>Sign in</h1>'));
  await page.goto('/');
  await expect(page.getByText('Catalog needs a connection')).toBeVisible();
});

test('a preview that never arrives offers Retry', async ({ page, catalog }) => {
  const stalled = `/catalog/${detailsUrl(catalog.family('Lora'))}`;
  await page.route(stalled, () => undefined, { times: 1 });
  await page.clock.install();
  await page.goto('/');
  await Promise.all([page.waitForRequest(stalled), openFont(page, 'Lora')]);
  await page.clock.fastForward(15_000);
  await button(page, 'Retry').click();
  await expect(page.getByRole('img', { name: /A.*B.*C/ })).toBeVisible();
});

test('a second launch asks only whether the catalog has changed', async ({ page, catalog }) => {
  await openAndCache(page);
  await page.reload();
  await expect
    .poll(() => catalog.requestsFor('manifest.json').map(({ status }) => status))
    .toEqual([200, 304]);
  await expect(row(page, 'For your languages')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('offline, Browse and Search work from the cache and Install waits for the connection', async ({
  page,
}) => {
  await openAndCache(page);
  await changeDevSettings(page, { offline: true });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Offline');
  await button(row(page, 'For your languages'), /^Install Open Sans/).click();
  await expect(toast(page)).toHaveText('Connect to download fonts');

  await openFont(page, 'Lora');
  await expect(button(page, 'Install')).toBeDisabled();
  await expect(page.getByRole('main')).toContainText('Connect to download fonts');
  await expect(page.getByRole('main')).toContainText('The preview could not be loaded');

  await changeDevSettings(page, { offline: false });
  await expect(button(page, 'Install')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByRole('img', { name: /A.*B.*C/ })).toBeVisible();
});
