// The app's form imports this file too, so it must import nothing itself.
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_BODY_BYTES = 32 * 1024;
export const HOURLY_LIMIT_PER_SENDER = 10;
export const HOURLY_LIMIT_IN_ALL = 1000;
