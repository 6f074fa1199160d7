import { defineStrings } from '../defineStrings';

export const dns = defineStrings({ en: {}, es: {} });
