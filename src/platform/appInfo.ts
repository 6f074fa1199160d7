import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { FeedbackSettings } from '@/domain/feedback';

export const appInfo = {
  appVersion: Constants.expoConfig?.version ?? '',
  platform: Platform.OS,
};

export const feedbackSettings: FeedbackSettings = {
  url: process.env.EXPO_PUBLIC_SUPABASE_URL,
  key: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY,
};
