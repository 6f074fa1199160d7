import type { AccountInfo } from '@/domain/account';
import { isOutOfFiles, isOverQuota } from '@/domain/usage';
import { formatNumber, t } from '@/i18n';
import { formatUsage } from '@/i18n/format';

import { Banner } from './Banner';

/** An account is as full when its file count runs out as when its disk does. */
export function OverQuotaBanner({ info, onPress }: { info: AccountInfo; onPress?: () => void }) {
  if (!isOverQuota(info) && !isOutOfFiles(info)) return null;
  const title = isOverQuota(info)
    ? t('common.overQuota.title', { usage: formatUsage(info.diskUsedMB ?? 0, info.diskLimitMB) })
    : t('common.overQuota.files', {
        usage: formatUsage(info.filesUsed ?? 0, info.filesLimit, formatNumber),
      });
  return (
    <Banner tone="danger" title={title} message={t('common.overQuota.message')} onPress={onPress} />
  );
}
