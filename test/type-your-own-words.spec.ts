import { detailsUrl } from '@letterloft/catalog';
import { readFileSync } from 'node:fs';
import { card, cardsIn, fontRequests, fontsUsedBy, grid, openShelf, scrollTo } from './support/cards';
import { expect, test } from './support/fixtures';
import { button, openFont, openTab } from './support/user-steps';

const sampleField = (page) => page.getByRole('textbox', { name: 'Sample text' });
const shelfField = (page) => page.getByRole('textbox', { name: 'Type your own words' });
const sample = (page) => page.getByRole('main').getByTestId('face-text');

function previewFontUrl(catalog, name) {
  const details = readFileSync(catalog.fileOf(detailsUrl(catalog.family(name))), 'utf8');
  return JSON.parse(details).styles[0].previewFontUrl;
}

async function tryFont(page, name) {
  await openFont(page, name);
  await button(page, 'Try it').click();
  await expect(sample(page)).toBeVisible();
}

test.beforeEach(({ page }) => page.goto('/'));

test('check 5: Try it draws the text in the family at the chosen size, and keeps the text', async ({
  page,
  catalog,
}) => {
  await tryFont(page, 'Great Vibes');
  await sampleField(page).fill('Hello');
  const slider = page.getByRole('slider', { name: 'Size' });
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuenow', '64');
  await button(page, 'Larger').click({ clickCount: 8 });

  await expect(sample(page)).toHaveText('Hello');
  await expect(sample(page)).toHaveCSS('font-size', '72px');
  const [drawn, expected] = await sample(page).evaluate(async (element, fileUrl) => {
    document.fonts.add(await new FontFace('Published', `url(/catalog/${fileUrl})`).load());
    const pen = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font: '72px Published' });
    const range = new Range();
    range.selectNodeContents(element);
    return [range.getBoundingClientRect().width, pen.measureText('Hello').width];
  }, catalog.family('Great Vibes').styles[0].fileUrl);
  expect(Math.abs(drawn - expected)).toBeLessThan(2);

  await page.reload();
  await tryFont(page, 'Lora');
  await expect(sampleField(page)).toHaveValue('Hello');
});

test('Try it loads only the chosen style, under a private name, and installs nothing', async ({
  page,
  catalog,
  computer,
}) => {
  await tryFont(page, 'Montserrat');
  await expect(sample(page)).toContainText('quick brown fox');
  expect(fontRequests(catalog)).toHaveLength(1);
  const [regular] = await fontsUsedBy(sample(page));
  expect(regular).toMatchObject({
    isCustomFont: true,
    familyName: expect.not.stringContaining('Montserrat'),
  });

  await button(page, 'Regular').click();
  await page.getByRole('radio', { name: 'Black Italic' }).click();
  await expect.poll(() => fontRequests(catalog)).toHaveLength(2);
  await expect
    .poll(() => fontsUsedBy(sample(page)))
    .toMatchObject([
      { isCustomFont: true, postScriptName: expect.not.stringMatching(regular.postScriptName) },
    ]);
  expect(computer.files()).toEqual([]);
});

test('letters that a font lacks are named, and never drawn in another font', async ({ page }) => {
  await tryFont(page, 'Quicksand');
  await sampleField(page).fill('Hi Привіт');
  await expect(page.getByRole('alert')).toHaveText('Not in this font: П р и в і т');
  await expect(sample(page)).toHaveText('Hi □□□□□□');

  await tryFont(page, 'Jua');
  await sampleField(page).fill('안녕 똠');
  await expect(page.getByRole('alert')).toHaveText('Not in this font: 똠');
});

test('the sample follows its own direction and stops at 200 characters', async ({ page }) => {
  await tryFont(page, 'Amiri');
  await expect(sample(page)).toHaveCSS('direction', 'rtl');
  await expect(sample(page)).toHaveCSS('text-align', 'right');
  await sampleField(page).fill('a'.repeat(199) + '👩‍👩‍👧 and more');
  await expect(sampleField(page)).toHaveValue('a'.repeat(199) + '👩‍👩‍👧');
  await expect(sample(page)).toHaveCSS('direction', 'ltr');
});

test('Settings resets the sample text and clears the preview cache', async ({ page }) => {
  await tryFont(page, 'Lora');
  await sampleField(page).fill('Hello');
  await openTab(page, 'Settings');
  await button(page, 'Reset sample text, Hello').click();
  await button(page, /^Clear preview cache, \d\d+ kB$/).click();
  await expect(button(page, 'Clear preview cache, 0 kB')).toBeDisabled();
  await openTab(page, 'Search');
  await expect(sampleField(page)).toHaveValue('');
});

test('a shelf redraws its visible cards in the typed words, and shares them with Try it', async ({
  page,
  catalog,
}) => {
  await openShelf(page, 'Wedding');
  await shelfField(page).pressSequentially('Rose & Ash');
  const words = card(page, 'great-vibes').getByTestId('face-text');
  await expect(words).toHaveText('Rose & Ash');
  expect(await fontsUsedBy(words)).toMatchObject([{ isCustomFont: true }]);
  const mounted = await cardsIn(grid(page)).count();
  expect(mounted).toBeLessThan(8);
  await expect.poll(() => fontRequests(catalog)).toHaveLength(mounted);

  await shelfField(page).fill('Rose & 花');
  await expect(card(page, 'great-vibes')).toContainText('Not in this font: 花');
  await expect(words).toBeHidden();

  await card(page, 'great-vibes').click();
  await button(page, 'Try it').click();
  await expect(sampleField(page)).toHaveValue('Rose & 花');
});

test('typing in Try it loads nothing for the shelf beneath until the user goes back', async ({
  page,
  catalog,
}) => {
  await openShelf(page, 'Wedding');
  await card(page, 'great-vibes').click();
  await button(page, 'Try it').click();
  await sampleField(page).pressSequentially('Rose & Ash', { delay: 100 });
  await expect(sample(page)).toHaveText('Rose & Ash');
  expect(fontRequests(catalog)).toEqual([previewFontUrl(catalog, 'Great Vibes')]);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(card(page, 'tangerine')).toContainText('Rose & Ash');
});

test('a face that is still loading is cancelled when its card scrolls away', async ({ page, catalog }) => {
  const face = new RegExp(previewFontUrl(catalog, 'Great Vibes'));
  await page.route(face, () => undefined);
  await openShelf(page, 'Wedding');
  await Promise.all([page.waitForRequest(face), shelfField(page).fill('Rose')]);

  const cancelled = page.waitForEvent('requestfailed', (request) => face.test(request.url()));
  await grid(page).evaluate((list) => (list.scrollTop = list.scrollHeight));
  expect((await cancelled).failure().errorText).toBe('net::ERR_ABORTED');
});

test.describe('on mobile data', () => {
  test.use({ devSettings: { mobileData: true } });

  test('a shelf asks before it loads a face of over 1 MB', async ({ page, catalog }) => {
    await openShelf(page, 'Handwriting');
    await shelfField(page).fill('Hello');
    await expect(card(page, 'caveat')).toContainText('Hello');
    await scrollTo(grid(page), card(page, 'yusei-magic'));
    await expect(card(page, 'yusei-magic')).toContainText('not loaded on mobile data');
    expect(fontRequests(catalog)).not.toContain(previewFontUrl(catalog, 'Yusei Magic'));

    await button(page, 'Load previews').click();
    await expect(card(page, 'yusei-magic')).toContainText('Hello');
    await expect(page.getByRole('alert')).toBeHidden();
  });
});
