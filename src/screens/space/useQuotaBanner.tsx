import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { OverQuotaBanner } from '@/components/OverQuotaBanner';
import { isOutOfFiles, isOverQuota } from '@/domain/usage';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { t } from '@/i18n';
import { formatUsage } from '@/i18n/format';

/** Red while over quota, and green once enough is gone. Nothing if the panel never gave figures. */
export function useQuotaBanner() {
  const info = useAccountInfo().data;
  const [wasOver, setWasOver] = useState(false);
  if (!info) return null;
  const isOver = isOverQuota(info) || isOutOfFiles(info);
  if (isOver && !wasOver) setWasOver(true);
  if (isOver || !wasOver) return <OverQuotaBanner info={info} />;
  const usage = formatUsage(info.diskUsedMB ?? 0, info.diskLimitMB);
  return (
    <Banner
      tone="success"
      title={t('space.underQuota.title', { usage })}
      message={t('space.underQuota.message')}
    />
  );
}
