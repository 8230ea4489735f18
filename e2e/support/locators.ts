// Locators by role and accessible name.
import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name });
}

/** Screens lower in the stack stay in the DOM, so text is matched on the visible one only. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getExactButton(parent: Page | Locator, name: string): Locator {
  return parent.getByRole('button', { name, exact: true });
}

export function getExactHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label });
}

export function getSheetButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('dialog').getByRole('button', { name });
}
