import { listBlocked } from '@/services/panel/ipDeny';

import { defineKinds } from '../commands';

export default defineKinds({ lists: { 'ip-deny': listBlocked } });
