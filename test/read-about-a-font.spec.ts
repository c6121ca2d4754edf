import { cardsIn, fontRequests, row } from './support/cards';
import { changeDevSettings } from './support/dev-settings';
import { expect, test } from './support/fixtures';
import { button, openFont, openTab, sheet } from './support/user-steps';

test.beforeEach(({ page }) => page.goto('/'));

test('a font’s page draws every style and script without a font file, and leads to related fonts', async ({
  page,
  catalog,
}) => {
  const lora = catalog.family('Lora');
  await openFont(page, 'Lora');
  await expect(page.getByRole('main')).toContainText(lora.designer);
  await expect(page.getByRole('main')).toContainText(/8 styles · [\d.]+ MB · Latin · Cyrillic/);

  const rows = button(page, /, \d00$/).locator('img');
  await expect(rows).toHaveCount(8);
  expect(new Set(await rows.evaluateAll((images) => images.map((image) => image.src))).size).toBe(8);
  await expect(page.getByRole('img', { name: /A.*B.*C/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Cyrillic' }).click();
  await expect(page.getByRole('img', { name: /Ж/ })).toBeVisible();

  await cardsIn(row(page, 'Pairs well with')).first().click();
  const pair = catalog.manifest.families.find(({ id }) => id === lora.pairsWith[0]);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(pair.name);
  await expect(cardsIn(row(page, 'Looks like')).first()).toHaveAttribute(
    'data-testid',
    `family-${pair.similarTo[0]}`,
  );
  expect(fontRequests(catalog)).toEqual([]);
});

test('the licence has the family’s own copyright notice and the full text', async ({ page }) => {
  await openFont(page, 'Lora');
  await button(page, /^License, SIL Open Font License/).click();
  await expect(page.getByRole('main')).toContainText('The Lora Project Authors');
  await expect(page.getByRole('main')).toContainText('OTHER DEALINGS IN THE FONT SOFTWARE');
});

test('a page whose family leaves the catalog says so', async ({ page, catalog }) => {
  await openFont(page, 'Lora');
  catalog.manifest.families = catalog.manifest.families.filter(({ id }) => id !== 'lora');
  catalog.publish();
  await changeDevSettings(page, {});
  await expect(page.getByText('This is no longer in the catalog')).toBeVisible();
});

test('Settings has the licences of the app’s own libraries', async ({ page }) => {
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await button(page, 'Open-source licenses').click();
  await button(page, 'date-fns, MIT').click();
  await expect(sheet(page, 'date-fns')).toContainText('Permission is hereby granted');
});
