import { card, cardsIn, everyFamilyInGrid, grid, row } from './support/cards';
import { expect, test } from './support/fixtures';
import { button, openTab } from './support/user-steps';

const field = (page) => page.getByRole('searchbox');
const recent = (page) => row(page, 'Recent searches').getByRole('button');

async function search(page, query) {
  await field(page).fill(query);
  await field(page).press('Enter');
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await openTab(page, 'Search');
});

test('check 4: “script” lists the scripts and nothing else, and an empty query shows recent searches', async ({
  page,
  catalog,
}) => {
  await search(page, 'script');
  const scripts = catalog.manifest.families.filter(({ styleTags }) => styleTags.includes('script'));
  await expect(grid(page).getByRole('status')).toHaveText(`${scripts.length} fonts`);
  expect(new Set(await everyFamilyInGrid(page, catalog))).toEqual(new Set(scripts));

  await button(page, 'Clear text').click();
  await expect(recent(page)).toHaveText(['script']);
});

test('typing searches after a pause of 300 ms, and only a search that was used is remembered', async ({
  page,
}) => {
  await field(page).click();
  await page.clock.pauseAt(Date.now() + 60_000);
  await field(page).fill('lor');
  // In steps, so that a shorter pause would have the frames to show its results.
  for (let waited = 0; waited < 299; waited += 23) await page.clock.runFor(23);
  await expect(grid(page)).toBeHidden();
  await page.clock.resume();
  await expect(grid(page)).toBeVisible();

  await field(page).fill('montserat');
  await card(page, 'montserrat').click();
  await page.reload();
  await openTab(page, 'Search');
  await expect(recent(page)).toHaveText(['montserat']);
  await button(page, 'Clear').click();
  await expect(recent(page)).toHaveCount(0);
});

test('every style chip finds fonts', async ({ page }) => {
  const chips = row(page, 'Browse by style').getByRole('button');
  await expect(chips).toHaveCount(12);
  for (const chip of await chips.all()) {
    await chip.click();
    await expect(cardsIn(grid(page)).first()).toBeVisible();
    await button(page, 'Clear text').click();
  }
});

test('a chip narrows the results', async ({ page, catalog }) => {
  await search(page, 'roboto');
  await page.getByRole('radio', { name: 'Code' }).click();
  expect(await everyFamilyInGrid(page, catalog)).toEqual([catalog.family('Roboto Mono')]);
});

test('a font that is not on offer shows its look-alikes as such', async ({ page }) => {
  await search(page, 'times new roman');
  await expect(grid(page)).toContainText(
    'Times New Roman is not in the catalog. These free fonts look like it.',
  );
  await expect(cardsIn(grid(page)).first()).toBeVisible();
});

test('nonsense gets the empty state, and a query stops at 60 characters', async ({ page }) => {
  for (const query of ['(', '.*', '\\', '🙂', 'q'.repeat(70)]) {
    await search(page, query);
    await expect(page.getByText('No fonts match. Try a style like serif or script.')).toBeVisible();
  }
  await expect(field(page)).toHaveValue('q'.repeat(60));
});

test('with no query, Search leads to the whole catalog', async ({ page, catalog }) => {
  await button(page, /^All fonts/).click();
  expect(await everyFamilyInGrid(page, catalog)).toHaveLength(catalog.manifest.families.length);
});
