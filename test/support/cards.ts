import { expect, type Locator, type Page } from '@playwright/test';
import type { CatalogHost } from './catalog-host';
import { button } from './user-steps';

export const row = (page: Page, title: string) => page.getByRole('group', { name: title, exact: true });
export const grid = (page: Page) => page.getByRole('main').getByTestId('family-grid');
export const card = (page: Page, familyId: string) => grid(page).getByTestId(`family-${familyId}`);
export const cardsIn = (within: Locator) => within.getByTestId(/^family-/);

/** The families of the mounted cards, from the top. A recycling list keeps them in any order. */
export async function familiesIn(within: Locator, catalog: CatalogHost) {
  const testIds = await cardsIn(within).evaluateAll((cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((each) => each.dataset.testid),
  );
  return testIds.map((testId) => catalog.manifest.families.find(({ id }) => `family-${id}` === testId));
}

/** Scrolls most of a screen further, and says whether there was any way to go. */
export function scrollOn(list: Locator) {
  return list.evaluate(async (element) => {
    const before = element.scrollTop;
    element.scrollTop += element.clientHeight * 0.8;
    // Scroll events are throttled, and the rows follow a frame after the last.
    await new Promise((resolve) => setTimeout(resolve, 150));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    return element.scrollTop > before;
  });
}

export async function everyFamilyInGrid(page: Page, catalog: CatalogHost) {
  await expect(cardsIn(grid(page)).first()).toBeVisible();
  const seen = [];
  do seen.push(...(await familiesIn(grid(page), catalog)));
  while (await scrollOn(grid(page)));
  return [...new Set(seen)];
}

export async function scrollTo(list: Locator, target: Locator) {
  await expect
    .poll(async () => (await target.count()) > 0 || void (await scrollOn(list)), { intervals: [0] })
    .toBe(true);
  await target.scrollIntoViewIfNeeded();
}

export async function openShelf(page: Page, title: string) {
  const heading = button(page, `See all: ${title}`);
  await scrollTo(page.getByTestId('shelves'), heading);
  await heading.click();
  await expect(cardsIn(grid(page)).first()).toBeVisible();
}

export const fontRequests = (catalog: CatalogHost) =>
  catalog.requests.map(({ url }) => url).filter((url) => /\.[ot]tf$/.test(url));

/** The fonts that Chromium really drew an element's text with. */
export async function fontsUsedBy(text: Locator) {
  const session = await text.page().context().newCDPSession(text.page());
  await text.evaluate((element) => element.toggleAttribute('data-probed', true));
  await session.send('DOM.enable');
  await session.send('CSS.enable');
  const { root } = await session.send('DOM.getDocument');
  const { nodeId } = await session.send('DOM.querySelector', {
    nodeId: root.nodeId,
    selector: '[data-probed]',
  });
  const { fonts } = await session.send('CSS.getPlatformFontsForNode', { nodeId });
  await text.evaluate((element) => element.toggleAttribute('data-probed', false));
  return fonts;
}
