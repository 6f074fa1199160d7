import type { AccountInfo } from '@/domain/account';
import { isOverQuota } from '@/domain/usage';
import { t } from '@/i18n';
import { formatUsage } from '@/i18n/format';

import { Banner } from './Banner';

export function OverQuotaBanner({ info, onPress }: { info: AccountInfo; onPress?: () => void }) {
  if (!isOverQuota(info)) return null;
  const usage = formatUsage(info.diskUsedMB ?? 0, info.diskLimitMB);
  return (
    <Banner
      tone="danger"
      title={t('common.overQuota.title', { usage })}
      message={t('common.overQuota.message')}
      onPress={onPress}
    />
  );
}
