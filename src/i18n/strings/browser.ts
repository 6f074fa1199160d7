import { defineStrings } from '../defineStrings';

export const browser = defineStrings({ en: {}, es: {} });
