import { defineStrings } from '../defineStrings';

export const security = defineStrings({ en: {}, es: {} });
