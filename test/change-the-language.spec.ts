import { cardsIn, grid } from './support/cards';
import { expect, test } from './support/fixtures';
import { button, openTab } from './support/user-steps';

const runsRightToLeft = async (items) =>
  (await items.nth(0).boundingBox()).x > (await items.nth(1).boundingBox()).x;
const firstRow = (page) => page.getByRole('group').first();

test('check 11: Hebrew chosen in Settings mirrors and translates Browse, also after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Settings');
  expect(await runsRightToLeft(page.getByRole('tab'))).toBe(false);
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'עברית' }).click();
  await page.getByRole('tab').first().click();

  for (const restart of [false, true]) {
    if (restart) await page.reload();
    await expect(firstRow(page).getByRole('heading')).toHaveText(/^[א-ת ]+$/);
    await expect(page.getByRole('tab').last()).toContainText('הגדרות');
    await expect(cardsIn(firstRow(page)).first()).toBeInViewport({ ratio: 1 });
    expect(await runsRightToLeft(page.getByRole('tab'))).toBe(true);
    expect(await runsRightToLeft(cardsIn(firstRow(page)))).toBe(true);
  }
});

test.describe('on a tablet set to Arabic', () => {
  test.use({ locale: 'ar-EG', viewport: { width: 820, height: 1180 } });

  test('the grid’s columns are mirrored', async ({ page }) => {
    await page.goto('/');
    await expect(firstRow(page).getByRole('heading')).toHaveText(/^[\p{sc=Arabic}\p{M} ]+$/u);
    await firstRow(page).getByRole('heading').click();
    await expect.poll(() => runsRightToLeft(cardsIn(grid(page)))).toBe(true);
  });
});
