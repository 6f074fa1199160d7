import { readCrontab } from '@/services/panel/cron';

import { defineKinds } from '../commands';

export default defineKinds({ lists: { cron: async (panel) => (await readCrontab(panel)).jobs } });
