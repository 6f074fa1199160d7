import { listDomains } from '@/services/panel/siteDomains';

import { defineKinds } from '../commands';

export default defineKinds({ lists: { domains: listDomains } });
