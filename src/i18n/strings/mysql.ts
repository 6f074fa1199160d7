import { defineStrings } from '../defineStrings';

export const mysql = defineStrings({ en: {}, es: {} });
