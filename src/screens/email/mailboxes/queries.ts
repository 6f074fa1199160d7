import { listMailDomains, readQuotaCap } from '@/services/panel/mailboxes';
import { serverQuery } from '@/stores/serverData';

export const mailDomainsQuery = serverQuery(['mailDomains'], ({ panel }) => listMailDomains(panel));
export const quotaCapQuery = serverQuery(['mailQuotaCap'], ({ panel }) => readQuotaCap(panel));
