import { getRandomValues } from 'expo-crypto';

// Not getRandomBytes, which uses Math.random in development builds.
export const randomBytes = (count: number) => getRandomValues(new Uint8Array(count));
