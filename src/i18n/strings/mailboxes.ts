import { defineStrings } from '../defineStrings';

export const mailboxes = defineStrings({ en: {}, es: {} });
