import { listBackups } from '@/services/panel/backups';

import { defineKinds } from '../commands';

export default defineKinds({ lists: { backups: listBackups } });
