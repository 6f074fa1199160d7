import { readFeatures } from '@/services/panel/account';
import { readFtpService } from '@/services/panel/ftpService';

import { defineKinds } from '../commands';

export default defineKinds({ checks: [readFeatures, readFtpService] });
