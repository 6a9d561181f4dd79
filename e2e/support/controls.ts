import type { Page } from 'playwright-core';

/** Controls on screen, by their exact label. Screens further back in the stack do not count. */
export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

const roomRows = (page: Page) => page.getByTestId('room-row').filter({ visible: true });
export const roomRow = (page: Page, name: string) =>
  roomRows(page).filter({ has: page.getByText(name, { exact: true }) });

/** The rooms' names from top to bottom, which in a recycling list is not the order of the page. */
export function roomOrder(page: Page): Promise<string[]> {
  return page
    .getByTestId('room-name')
    .filter({ visible: true })
    .evaluateAll((names) =>
      names
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((name) => name.textContent),
    );
}
