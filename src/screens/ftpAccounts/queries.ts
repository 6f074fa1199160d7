import { listFtpAccounts } from '@/services/panel/ftpAccounts';
import { readFtpService } from '@/services/panel/ftpService';
import { serverQuery } from '@/stores/serverData';

export const ftpAccountsQuery = serverQuery(['ftpAccounts'], ({ panel }) => listFtpAccounts(panel));
export const ftpServiceQuery = serverQuery(['ftpService'], ({ panel }) => readFtpService(panel));
