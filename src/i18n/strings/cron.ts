import { defineStrings } from '../defineStrings';

export const cron = defineStrings({ en: {}, es: {} });
