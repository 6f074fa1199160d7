import { readAccountInfo, verifyLogin } from '@/services/panel/account';

import { defineVerbs, loadKinds, runCommand } from '../commands';
import { inspect } from '../inspector';

export default defineVerbs({
  async account({ panel }) {
    const { filesUsed, filesLimit, mainDomain, home, ...result } = await readAccountInfo(panel);
    return { result };
  },

  async 'list KIND…'({ panel }, ...words) {
    const tables = loadKinds().map(({ lists = {} }) => lists);
    return { result: await runCommand(tables, panel, words) };
  },

  async check(connection) {
    await verifyLogin(connection.panel);
    const { panel, report } = inspect(connection.panel);
    // A read that fails is a finding, and is in the report.
    const info = await readAccountInfo(panel).catch(() => null);
    for (const { lists = {}, checks = [] } of loadKinds()) {
      const reads = [...Object.values(lists), ...checks];
      await Promise.allSettled(reads.map((read) => read(panel, info?.mainDomain ?? '')));
    }
    return { result: report() };
  },
});
