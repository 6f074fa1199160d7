import { z } from 'zod';

import { says } from '@/i18n';

import { newPassword } from './rules';

export const accountPasswordForm = z
  .object({
    current: z.string().min(1, says('rules.required')),
    next: newPassword,
    again: z.string(),
  })
  .refine(({ current, next }) => next !== current, {
    ...says('account.password.unchanged'),
    path: ['next'],
  })
  .refine(({ next, again }) => again === next, {
    ...says('account.password.mismatch'),
    path: ['again'],
  });
