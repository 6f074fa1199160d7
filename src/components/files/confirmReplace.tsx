import { t } from '@/i18n';

import { confirm } from '../overlay/confirm';
import { Text } from '../Text';

export const confirmReplace = (files: { name: string }[]) =>
  confirm({
    title: t('files.replace.title', { count: files.length, name: files[0]?.name ?? '' }),
    message: t('files.replace.message', { count: files.length }),
    details: files.length > 1 && (
      <Text variant="detail" mono>
        {files.map(({ name }) => name).join('\n')}
      </Text>
    ),
    confirmLabel: t('files.replace.confirm'),
    cancelLabel: t('files.replace.skip'),
  });
