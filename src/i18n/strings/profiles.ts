import { defineStrings } from '../defineStrings';

export const profiles = defineStrings({ en: {}, es: {} });
