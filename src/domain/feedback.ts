import { z } from 'zod';

import { says } from '@/i18n';

import {
  MAX_EMAIL_LENGTH,
  MAX_MESSAGE_LENGTH,
} from '../../supabase/functions/submit-feedback/limits';
import { emailAddress, optional, requiredText } from './rules';

export const feedbackForm = z.object({
  message: requiredText.max(
    MAX_MESSAGE_LENGTH,
    says('rules.tooLong', { count: MAX_MESSAGE_LENGTH }),
  ),
  replyEmail: optional(
    emailAddress.refine(
      (address) => address.length <= MAX_EMAIL_LENGTH,
      says('rules.tooLong', { count: MAX_EMAIL_LENGTH }),
    ),
  ),
});

export interface Feedback extends z.output<typeof feedbackForm> {
  appVersion: string;
  platform: string;
  createdAt: Date;
}

/** Where feedback goes. A build made without these settings cannot send any. */
export interface FeedbackSettings {
  url: string | undefined;
  key: string | undefined;
}
