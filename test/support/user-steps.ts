import { expect, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const sheet = (page: Page, title: string) => page.getByRole('dialog', { name: title });
export const systemAlert = (page: Page) => page.getByRole('alertdialog');
export const toast = (page: Page) => page.getByTestId('toast');
export const installedCards = (page: Page) => page.getByTestId('installed-list').getByTestId(/^installed-/);

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Finds a family through Search and opens its page. */
export async function openFont(page: Page, name: string) {
  const field = page.getByRole('searchbox');
  // The tab may reopen on a font's page, and a second tap leads back from there.
  await expect(async () => {
    await openTab(page, 'Search');
    await expect(field).toBeVisible({ timeout: 1000 });
  }).toPass();
  await field.fill(name);
  await field.press('Enter');
  await button(page, new RegExp(`^${name}, `)).click();
  await expect(button(page, 'Try it')).toBeVisible();
}

export async function startInstall(page: Page, name: string) {
  await openFont(page, name);
  await button(page, 'Install').click();
}

/** Allows the system's prompt, and closes the tip that follows a first install. */
export async function allowFirstInstall(page: Page) {
  await button(systemAlert(page), 'Allow').click();
  await button(sheet(page, 'Where to find it'), 'Got it').click();
}

export async function installFirstFamily(page: Page, name: string) {
  await startInstall(page, name);
  await allowFirstInstall(page);
}

export async function removeFamily(page: Page, name: string) {
  await button(page, `Remove ${name}`).click();
  await button(sheet(page, `Remove ${name}?`), 'Remove').click();
}

export async function openDevPanel(page: Page) {
  await page.getByRole('button', { name: 'Dev panel', expanded: false }).click();
  return page.getByRole('complementary', { name: 'Dev panel' });
}
