import { defineStrings } from '../defineStrings';

export const transfers = defineStrings({ en: {}, es: {} });
