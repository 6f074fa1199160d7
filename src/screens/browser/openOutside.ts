import { Linking } from 'react-native';

import { copyText } from '@/components/copyText';
import { t } from '@/i18n';

export const openOutside = (url: string) =>
  Linking.openURL(url).catch(() => copyText(url, t('browser.noApp')));
