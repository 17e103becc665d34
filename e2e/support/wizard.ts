import type { Page } from '@playwright/test';

export const ROSTER = [
  'Ayesha Khan',
  'Bilal Ahmed',
  'Nasreen Bibi',
  'Sana Malik',
  'Hamza Ali',
  'Zara Sheikh',
  'Farah Iqbal',
  'Omar Raza',
  'Rubina Aslam',
  'Tariq Mehmood',
];

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function fillTerms(page: Page) {
  await fillField(page, 'Name', 'Eid Committee');
  await fillField(page, 'Each member pays', '10,000');
}

export function fillRoster(page: Page) {
  return fillField(
    page,
    'Names in payout order',
    ROSTER.map((name, index) => `${index + 1}. ${name}`).join('\n'),
  );
}
