import { z } from 'zod';

export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'es']),
  appLock: z.boolean(),
  showDotfiles: z.boolean(),
  fileOrder: z.enum(['name', 'size', 'modified']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const defaultPreferences: Preferences = {
  theme: 'system',
  language: 'system',
  appLock: false,
  showDotfiles: true,
  fileOrder: 'name',
};
