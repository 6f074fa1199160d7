import { readContact, readProvider } from '@/services/panel/contact';
import { readServerDetails } from '@/services/panel/serverDetails';
import { listSiteCertificates } from '@/services/panel/siteCertificates';
import { serverQuery } from '@/stores/serverData';

export const contactQuery = serverQuery(['contact'], ({ panel }) => readContact(panel));
export const providerQuery = serverQuery(['provider'], ({ panel }) => readProvider(panel));
export const serverDetailsQuery = serverQuery(['serverDetails'], ({ panel }) =>
  readServerDetails(panel),
);
export const siteCertificatesQuery = serverQuery(['siteCertificates'], ({ panel }) =>
  listSiteCertificates(panel),
);
