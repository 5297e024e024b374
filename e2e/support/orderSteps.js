import {expect} from '@playwright/test';

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

export function fillSearch(page, text) {
  return page.getByRole('searchbox').fill(text);
}

export function waitForText(page, text) {
  return expect(
    page.getByText(text).filter({visible: true}).last(),
  ).toBeVisible();
}

/** Opens the newest listed order of `buyerName`. */
export async function openOrder(page, buyerName) {
  await page.getByRole('button', {name: buyerName}).first().click();
  await waitForText(page, 'Taken by');
}

/** Sets `quantities`, keyed by product name, in the open product picker. */
export async function pickProducts(page, quantities) {
  for (const [name, quantity] of Object.entries(quantities)) {
    await fillSearch(page, name);
    await pressButton(page, `Add ${name}`);
    await fillField(page, `Quantity of ${name}`, String(quantity));
  }
}
