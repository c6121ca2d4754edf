import { lineImageUrl } from '@letterloft/catalog';
import {
  card,
  cardsIn,
  everyFamilyInGrid,
  familiesIn,
  fontRequests,
  grid,
  openShelf,
  row,
  scrollOn,
} from './support/cards';
import { changeDevSettings } from './support/dev-settings';
import { expect, test } from './support/fixtures';
import { allowFirstInstall, button, sheet } from './support/user-steps';

async function everyRowTitle(page) {
  const titles = [];
  do
    titles.push(...(await page.getByRole('group').evaluateAll((rows) => rows.map((each) => each.ariaLabel))));
  while (await scrollOn(page.getByTestId('shelves')));
  return [...new Set(titles)];
}

test('Browse draws each name from its own image, and fetches no font and nothing from another host', async ({
  page,
  catalog,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto('/');
  const name = row(page, 'For your languages').getByTestId('family-montserrat').locator('img');
  await expect(name).toHaveAttribute('src', new RegExp(catalog.family('Montserrat').previewImageUrl));
  await expect.poll(() => name.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  expect(await everyRowTitle(page)).toEqual(
    expect.arrayContaining(['Handwriting', 'Calligraphy', 'Wedding', 'Coding', 'Posters']),
  );
  expect(fontRequests(catalog)).toEqual([]);
  expect([...origins]).toEqual([baseURL]);
});

test('a card keeps its size and says its name when the image fails', async ({
  page,
  catalog,
  allowConsole,
}) => {
  allowConsole(/404/);
  catalog.answer(catalog.family('Montserrat').previewImageUrl, (_, response) => response.sendStatus(404));
  await page.goto('/');
  await button(page, 'See all: For your languages').click();
  await expect(card(page, 'montserrat').getByText('Montserrat', { exact: true })).toBeVisible();
  expect((await card(page, 'montserrat').boundingBox()).height).toBe(
    (await card(page, 'open-sans').boundingBox()).height,
  );
});

test.describe('on a device in Japanese, then English', () => {
  test.use({ devSettings: { languages: ['ja-JP', 'en-US'] } });

  test('check 2: the first row lists only families that write Japanese', async ({ page, catalog }) => {
    await page.goto('/');
    const first = page.getByRole('group').first();
    const japanese = catalog.manifest.families.filter(({ languages }) => languages.includes('ja'));
    await cardsIn(first).first().hover();
    await page.mouse.wheel(400, 0);
    await expect(cardsIn(first)).toHaveCount(japanese.length);

    const listed = await familiesIn(first, catalog);
    expect(listed.filter(({ scripts }) => !scripts.includes('Jpan'))).toEqual([]);
    expect(listed.at(-1).kanaOnly).toBe(true);
    const sample = lineImageUrl(listed[0], catalog.manifest.samples.ja.id);
    await expect(first.locator(`img[src$="${sample}"]`)).toBeAttached();
  });
});

test('check 3: on 20 October Halloween is on Browse and Christmas is not', async ({ page }) => {
  await page.clock.setSystemTime('2027-10-20T12:00:00Z');
  await page.goto('/');
  await expect(row(page, 'Halloween')).toContainText('In season · until Nov 1');
  expect(await everyRowTitle(page)).not.toContain('Christmas');
});

test.describe('fourteen hours ahead of Greenwich', () => {
  test.use({ timezoneId: 'Pacific/Kiritimati' });

  test('a season ends at local midnight and another starts on return, offline too', async ({ page }) => {
    await page.clock.install({ time: '2027-11-01T23:50:00+14:00' });
    await page.goto('/');
    await expect(row(page, 'Halloween')).toBeVisible();
    await changeDevSettings(page, { offline: true });
    await page.clock.fastForward('11:00');
    await expect(row(page, 'Halloween')).toBeHidden();

    await changeDevSettings(page, { date: '2027-11-15' });
    await expect(row(page, 'Christmas')).toBeVisible();
  });
});

test('a shelf narrows by section and by writing system, and counts what is left', async ({
  page,
  catalog,
}) => {
  const shelf = catalog.manifest.shelves.find(({ id }) => id === 'wedding');
  const count = grid(page).getByRole('status');
  await page.goto('/');
  await openShelf(page, 'Wedding');
  await expect(count).toHaveText(`${shelf.familyIds.length} fonts`);

  await page.getByRole('radio', { name: 'Details' }).click();
  const details = shelf.sections[1].familyIds.map((id) =>
    catalog.manifest.families.find((family) => family.id === id),
  );
  await expect(count).toHaveText(`${details.length} fonts`);

  await button(page, 'Writing system').click();
  await expect(sheet(page, 'Writing system').getByRole('radio', { name: 'Korean' })).toBeHidden();
  await page.getByRole('radio', { name: 'Cyrillic' }).click();
  await expect(button(page, 'Cyrillic')).toBeVisible();
  expect(await everyFamilyInGrid(page, catalog)).toEqual(
    details.filter(({ scripts }) => scripts.includes('Cyrl')),
  );
});

test('a card installs its family in one tap, without leaving the shelf', async ({ page, computer }) => {
  await page.goto('/');
  await openShelf(page, 'Wedding');
  await button(page, /^Install Great Vibes, \d+ kB$/).click();
  await allowFirstInstall(page);
  await expect(card(page, 'great-vibes').getByRole('img', { name: 'Great Vibes, Installed' })).toBeVisible();
  expect(computer.fonts().map(({ family }) => family)).toEqual(['Great Vibes']);
});

test('a long list keeps few cards mounted, each with its own image, and its place after a visit to a font', async ({
  page,
  catalog,
}) => {
  await page.goto('/');
  await button(page, 'See all: For your languages').click();
  const last = (await everyFamilyInGrid(page, catalog)).at(-1);
  const mounted = await familiesIn(grid(page), catalog);
  expect(mounted.length).toBeLessThan(20);
  for (const { id, previewImageUrl } of mounted) {
    await expect(card(page, id).locator('img').first()).toHaveAttribute('src', new RegExp(previewImageUrl));
  }

  const place = await card(page, last.id).boundingBox();
  await card(page, last.id).click();
  await button(page, 'Back').click();
  await expect.poll(() => card(page, last.id).boundingBox()).toEqual(place);
});
