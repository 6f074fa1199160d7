import { listFtpAccounts } from '@/services/panel/ftpAccounts';

import { defineKinds } from '../commands';

export default defineKinds({
  lists: {
    'ftp-accounts': async (panel) =>
      (await listFtpAccounts(panel)).map(({ kind, inHome, ...row }) => row),
  },
});
