import { defineStrings } from '../defineStrings';

export const certificate = defineStrings({ en: {}, es: {} });
