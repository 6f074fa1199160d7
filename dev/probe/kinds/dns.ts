import { cleanHostName } from '@/domain/rules';
import { readOtherAuthority, readZone } from '@/services/panel/dnsZone';
import { readMailRouting } from '@/services/panel/mailRouting';

import { defineKinds } from '../commands';

export default defineKinds({
  lists: {
    'dns ZONE': async (panel, zone) =>
      (await readZone(panel, cleanHostName(zone))).records.map(({ data, ...row }) => row),
  },
  checks: [readOtherAuthority, readMailRouting],
});
