import { t } from '@/i18n';

import { confirm } from '../overlay/confirm';

export const confirmReplace = (name: string) =>
  confirm({
    title: t('files.replace.title', { name }),
    message: t('files.replace.message'),
    confirmLabel: t('files.replace.confirm'),
  });
