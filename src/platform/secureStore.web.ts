import { memoryStore } from './memoryStore';

// A browser has no keychain, so secrets last only until the page is closed.
export const secureStore = memoryStore();
