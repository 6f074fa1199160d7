import type { Language } from '@/i18n';
import * as sections from '@/i18n/strings';

const PLACEHOLDER = /%\{(\w+)\}/;

const literal = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

function twinsIn(english: unknown, spanish: any): [string, string][] {
  if (typeof english === 'string') return [[english, spanish]];
  return Object.entries(english as object).flatMap(([key, text]) => twinsIn(text, spanish[key]));
}

const twins = Object.values(sections).flatMap(({ en, es }) => twinsIn(en, es));

const patternOf = (template: string, fill: (name: string) => string) =>
  template
    .split(PLACEHOLDER)
    .map((part, index) => (index % 2 ? fill(part) : literal(part)))
    .join('');

/** Spanish groups digits and marks decimals in its own way. */
const anyNumberStyle = (text: string) => literal(text).replace(/(?<=\d)(\\\.|,)(?=\d)/g, '[.,]?');

function translations(text: string, partial: boolean): string[] {
  return twins.flatMap(([english, spanish]) => {
    const names: string[] = [];
    const match = new RegExp(`^${patternOf(english, (name) => (names.push(name), '(.+)'))}$`).exec(
      text,
    );
    if (match) return patternOf(spanish, (name) => anyNumberStyle(match[names.indexOf(name) + 1]!));
    return partial && english.includes(text) ? patternOf(spanish, () => '.+') : [];
  });
}

/** The source of a pattern for what the app shows, in `language`, in place of this English text. */
export function wording(text: string | RegExp, language: Language): string {
  if (language === 'en') return typeof text === 'string' ? literal(text) : text.source;
  if (typeof text !== 'string') {
    const matching = twins.filter(([english]) => text.test(english));
    return [text.source, ...matching.map(([, es]) => patternOf(es, () => '.+'))].join('|');
  }
  const whole = translations(text, false);
  return [anyNumberStyle(text), ...(whole.length > 0 ? whole : translations(text, true))].join('|');
}
