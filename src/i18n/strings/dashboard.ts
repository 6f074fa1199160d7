import { defineStrings } from '../defineStrings';

export const dashboard = defineStrings({ en: {}, es: {} });
