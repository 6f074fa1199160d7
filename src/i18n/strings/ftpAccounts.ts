import { defineStrings } from '../defineStrings';

export const ftpAccounts = defineStrings({ en: {}, es: {} });
