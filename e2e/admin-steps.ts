import { expect } from './fixtures.ts';

/** Clicks the button whose name starts with `name`. */
export function clickButton(scope, name) {
  return scope.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export function clickSheetButton(page, name) {
  return clickButton(page.getByRole('dialog').last(), name);
}

export function openSection(page, name) {
  return page.getByRole('tablist', { name: 'Oddíly správy' }).getByRole('tab', { name }).click();
}

export async function chooseOption(page, field, option) {
  await clickSheetButton(page, field);
  await page.getByRole('radio', { name: option, exact: true }).click();
}

export async function toggleOptions(page, field, options) {
  await clickSheetButton(page, field);
  for (const name of options) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await clickSheetButton(page, 'Hotovo');
}

export async function submitSheet(page, label = 'Uložit') {
  await clickSheetButton(page, label);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
