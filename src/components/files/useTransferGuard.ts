import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { t } from '@/i18n';
import { isActive, useTransfers } from '@/stores/transfers';

import { confirm } from '../overlay/confirm';

/** Asks before the open server is left while files are on their way. */
export function useTransferGuard() {
  const navigation = useNavigation();
  const count = useTransfers(({ transfers }) => transfers.filter(isActive).length);
  usePreventRemove(count > 0, async ({ data }) => {
    const leaves = await confirm({
      title: t('transfers.leave.title', { count }),
      message: t('transfers.leave.message'),
      confirmLabel: t('transfers.leave.confirm'),
      cancelLabel: t('transfers.leave.stay'),
    });
    if (leaves) navigation.dispatch(data.action);
  });
}
