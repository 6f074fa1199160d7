import { defineStrings } from '../defineStrings';

export const files = defineStrings({ en: {}, es: {} });
