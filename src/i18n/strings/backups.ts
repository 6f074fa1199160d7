import { defineStrings } from '../defineStrings';

export const backups = defineStrings({ en: {}, es: {} });
