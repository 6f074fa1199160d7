import { defineStrings } from '../defineStrings';

export const stats = defineStrings({ en: {}, es: {} });
