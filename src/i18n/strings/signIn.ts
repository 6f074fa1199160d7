import { defineStrings } from '../defineStrings';

export const signIn = defineStrings({ en: {}, es: {} });
