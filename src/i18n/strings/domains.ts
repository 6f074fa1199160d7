import { defineStrings } from '../defineStrings';

export const domains = defineStrings({ en: {}, es: {} });
