import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { t } from '@/i18n';
import { keepAwake } from '@/platform/keepAwake';
import { isActive, isUnsaved, useTransfers } from '@/stores/transfers';

import { confirm } from '../overlay/confirm';
import { showTransfers } from './showTransfers';

/** Asks before the open server is left with files on their way, or downloaded and never saved. */
export function useTransferGuard() {
  const navigation = useNavigation();
  const running = useTransfers(({ transfers }) => transfers.filter(isActive).length);
  const unsaved = useTransfers(({ transfers }) => transfers.filter(isUnsaved).length);
  const isBusy = running > 0;

  // A locked phone suspends the app, and its connections with it.
  useEffect(() => (isBusy ? keepAwake('transfers') : undefined), [isBusy]);

  usePreventRemove(isBusy || unsaved > 0, async ({ data }) => {
    const [loss, count] = isBusy
      ? (['running', running] as const)
      : (['unsaved', unsaved] as const);
    const leaves = await confirm({
      title: t(`transfers.leave.${loss}.title`, { count }),
      message: t(`transfers.leave.${loss}.message`),
      confirmLabel: t('transfers.leave.confirm'),
      cancelLabel: t('transfers.leave.stay'),
    });
    if (leaves) navigation.dispatch(data.action);
    else if (!isBusy) showTransfers();
  });
}
