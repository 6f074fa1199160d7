import type { Page } from '@playwright/test';

import type { Language } from '@/i18n';

import { wording } from './wording';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

const PRESSABLE: Role[] = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'menuitem'];

/** Finds what a person can see, by its English words, in whichever language the app is in. */
export function createLocators(page: Page, language: () => Language) {
  function pattern(name: Name, before: string, after: string) {
    const source = wording(name, language());
    return typeof name === 'string'
      ? new RegExp(`${before}(?:${source})${after}`)
      : new RegExp(source, name.flags);
  }
  // An icon is a private-use character, which can become part of its control's name.
  const icons = '[\\s\\uE000-\\uF8FF]*';
  const exactly = (name: Name) => pattern(name, `^${icons}`, `${icons}$`);
  const startingWith = (name: Name) => pattern(name, `^${icons}`, '(?:$|[,.:]?\\s)');

  // Screens further down the stack stay in the page, and a sheet or dialog covers the rest.
  const front = page.locator('body, [aria-modal="true"]:visible').last();
  const byRole = (role: Role, name?: RegExp) =>
    front.getByRole(role, { name }).filter({ visible: true });
  const pressable = (name: RegExp) =>
    PRESSABLE.map((role) => byRole(role, name)).reduce((all, one) => all.or(one));

  const role = (kind: Role, name?: Name) => byRole(kind, name ? exactly(name) : undefined);
  const field = (label: Name) =>
    front
      .getByLabel(exactly(label))
      .and(
        page.locator(':is(input, textarea, [contenteditable]):not([aria-hidden="true"] *):visible'),
      );

  return {
    role,
    field,
    button: (name: Name) => role('button', name),
    heading: (name: Name) => role('heading', name),
    /** A row's name is its title followed by its details. */
    row: (title: Name) => pressable(startingWith(title)),
    /** Any visible text that holds these words, toasts included. */
    text: (words: Name) => page.getByText(pattern(words, '', '')).filter({ visible: true }),
    fill: (label: Name, text: string) => field(label).fill(text),

    /** Presses the control with this name, or else the row with this title. */
    async press(name: Name) {
      const [named, titled] = [pressable(exactly(name)), pressable(startingWith(name))];
      await named.or(titled).first().waitFor();
      await ((await named.count()) > 0 ? named : titled).click();
    },
  };
}
