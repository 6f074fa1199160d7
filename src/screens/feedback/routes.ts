import type { ScreensOf } from '@/components/screen/routes';

export type FeedbackRoutes = { Feedback: undefined };

export const feedbackScreens: ScreensOf<FeedbackRoutes> = {};
