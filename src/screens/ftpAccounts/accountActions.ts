import { askNewPassword } from '@/components/form/askNewPassword';
import { askNewQuota } from '@/components/form/askNewQuota';
import { confirmDelete } from '@/components/overlay/confirm';
import type { FtpAccount } from '@/domain/ftpAccount';
import { t } from '@/i18n';
import { changeFtpPassword, changeFtpQuota, deleteFtpAccount } from '@/services/panel/ftpAccounts';
import { changeServer, patchServerData } from '@/stores/serverData';

import { ftpAccountsQuery } from './queries';

export const askFtpQuota = ({ login, usedMB, quotaMB }: FtpAccount) =>
  askNewQuota({
    name: login,
    usedMB,
    quotaMB,
    async save(wanted) {
      const stored = await changeServer(
        ({ panel }) => changeFtpQuota(panel, login, wanted),
        [ftpAccountsQuery],
      );
      patchServerData(ftpAccountsQuery, (all) =>
        all.map((account) => (account.login === login ? { ...account, quotaMB: stored } : account)),
      );
      return stored;
    },
  });

export const askFtpPassword = ({ login }: FtpAccount) =>
  askNewPassword({
    name: login,
    reminder: t('ftpAccounts.passwordReminder'),
    save: (password) => changeServer(({ panel }) => changeFtpPassword(panel, login, password), []),
  });

export const confirmDeleteAccount = ({ login }: FtpAccount) =>
  confirmDelete(login, {
    message: t('ftpAccounts.deleteMessage'),
    async action() {
      await changeServer(({ panel }) => deleteFtpAccount(panel, login), [ftpAccountsQuery]);
      patchServerData(ftpAccountsQuery, (all) => all.filter((account) => account.login !== login));
    },
  });
