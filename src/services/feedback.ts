import { Failure } from '@/domain/failure';
import type { Feedback, FeedbackSettings } from '@/domain/feedback';

const TIMEOUT_MS = 20_000;

/** Resolves only once the message is stored. Every cause of failure is the same to the sender. */
export async function sendFeedback({ url, key }: FeedbackSettings, feedback: Feedback) {
  if (!url || !key) throw new Failure('feedbackNotSent');
  try {
    // Loaded here to keep the SDK out of start-up.
    const { createClient } = await import('@supabase/supabase-js');
    // With `accessToken` set, the SDK creates no auth client. A null token makes it send `key`.
    const { functions } = createClient(url, key, { accessToken: async () => null });
    const { data } = await functions.invoke<{ stored?: boolean }>('submit-feedback', {
      timeout: TIMEOUT_MS,
      body: {
        message: feedback.message,
        reply_email: feedback.replyEmail,
        app_version: feedback.appVersion,
        platform: feedback.platform,
        created_at: feedback.createdAt.toISOString(),
      },
    });
    // A 200 alone could be a Wi-Fi sign-in page.
    if (!data?.stored) throw new Failure('feedbackNotSent');
  } catch {
    throw new Failure('feedbackNotSent');
  }
}
