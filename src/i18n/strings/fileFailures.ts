import { defineStrings } from '../defineStrings';

export const fileFailures = defineStrings({ en: {}, es: {} });
