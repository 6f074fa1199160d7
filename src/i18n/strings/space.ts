import { defineStrings } from '../defineStrings';

export const space = defineStrings({ en: {}, es: {} });
