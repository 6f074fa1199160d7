import { useNavigation } from '@react-navigation/native';

import { useFeatures } from '@/hooks/useFeatures';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';

/** The props of a button that opens webmail, or null where the host has it switched off. */
export function useWebmail(email: string) {
  const navigation = useNavigation();
  const disabled = !useOnline();
  if (!useFeatures()('webmail')) return null;
  return {
    icon: 'open-outline' as const,
    label: t('mailboxes.openWebmail'),
    disabled,
    onPress: () =>
      navigation.navigate('Browser', { title: t('mailboxes.webmail'), webmail: email }),
  };
}
