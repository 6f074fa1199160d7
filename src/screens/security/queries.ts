import { listBlocked } from '@/services/panel/ipDeny';
import { serverQuery } from '@/stores/serverData';

export const blockedQuery = serverQuery(['ipDeny'], ({ panel }) => listBlocked(panel));
