import {expect} from '@playwright/test';

/** `scope` is a page or a locator. A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function pressDialogButton(page, name) {
  return pressButton(page.getByRole('alertdialog'), name);
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

export function selectRadio(page, name) {
  return page.getByRole('radio', {name}).click();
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
