import type { ScreensOf } from '@/components/screen/routes';

import { FeedbackScreen } from './FeedbackScreen';

export type FeedbackRoutes = { Feedback: undefined };

export const feedbackScreens: ScreensOf<FeedbackRoutes> = { Feedback: FeedbackScreen };
