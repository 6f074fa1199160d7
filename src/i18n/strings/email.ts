import { defineStrings } from '../defineStrings';

export const email = defineStrings({ en: {}, es: {} });
