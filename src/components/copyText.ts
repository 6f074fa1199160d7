import { setStringAsync } from 'expo-clipboard';

import { Failure } from '@/domain/failure';
import { t } from '@/i18n';
import { toast } from '@/stores/toasts';

export async function copyText(text: string, confirmation = t('common.copied')) {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) toast.done(confirmation);
  else toast.failed(new Failure('unexpected'));
  return copied;
}
