import { defineStrings } from '../defineStrings';

export const feedback = defineStrings({ en: {}, es: {} });
