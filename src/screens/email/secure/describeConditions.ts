import type { FilterCondition } from '@/domain/mailTarget';
import { t } from '@/i18n';
import { mailboxes } from '@/i18n/strings';

const WORDS = mailboxes.en.secure.filters.words;

const isKnown = (word: string): word is keyof typeof WORDS => Object.hasOwn(WORDS, word);

/** Any other word, such as a header's name, is shown as the server has it. */
const say = (word: string) => (isKnown(word) ? t(`mailboxes.secure.filters.words.${word}`) : word);

/** Such as `subject contains "invoice" or body contains "IBAN"`. */
export const describeConditions = (conditions: FilterCondition[]) =>
  conditions
    .flatMap(({ part, comparison, value, joiner }, index) => [
      say(part),
      say(comparison),
      value && `"${value}"`,
      index < conditions.length - 1 && say(joiner),
    ])
    .filter(Boolean)
    .join(' ');
