import type { FtpAccount } from '@/domain/ftpAccount';
import { HOME } from '@/domain/remotePath';
import { t } from '@/i18n';

export const folderLabel = ({ directory }: FtpAccount) =>
  directory === HOME ? t('ftpAccounts.homeFolder') : directory;
