import { readContact, readProvider } from '@/services/panel/contact';
import { readServerDetails } from '@/services/panel/serverDetails';
import { listSiteCertificates } from '@/services/panel/siteCertificates';

import { defineKinds } from '../commands';

export default defineKinds({
  checks: [readContact, readProvider, readServerDetails, listSiteCertificates],
});
