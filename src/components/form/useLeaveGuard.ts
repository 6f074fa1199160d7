import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { t } from '@/i18n';

import { confirm } from '../overlay/confirm';

export const confirmDiscard = () =>
  confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
  });

/** Asks before the screen is left with unsaved changes, by any way back. */
export function useLeaveGuard(hasChanges: boolean, justSaved = () => false) {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (justSaved() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
