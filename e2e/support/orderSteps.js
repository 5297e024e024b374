import {fillField, fillSearch, pressButton, waitForText} from './interactions';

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
