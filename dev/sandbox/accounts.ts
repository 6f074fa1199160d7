import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { forgetState, type SandboxAccount } from './account';
import { emptyFolder, type Tree, writeTree } from './disk';
import { homes, largeTrees } from './homes';
import { type AccountName, logins } from './logins';
import type { SandboxModule } from './module';
import { plans } from './plans';

interface Surroundings {
  root: string;
  modules: SandboxModule[];
  onPassword(account: SandboxAccount): Promise<void>;
}

function createAccount(username: AccountName, { root, modules, onPassword }: Surroundings) {
  const login = logins[username];
  const settings = { ...plans[username], token: login.token };
  const folder = join(root, username);
  let { password } = login;
  let unwritten: (() => Tree) | undefined;

  function finishHome() {
    if (unwritten) writeTree({ folder }, unwritten());
    unwritten = undefined;
    return folder;
  }

  const account: SandboxAccount = {
    ...settings,
    username,
    authMode: login.authMode,
    home: `/home/${username}`,
    get folder() {
      return finishHome();
    },
    get password() {
      return password;
    },
    async setPassword(next) {
      if (next === password) return;
      password = next;
      await onPassword(account);
    },
  };

  function furnish() {
    forgetState(Object.assign(account, settings));
    emptyFolder(folder);
    for (const module of modules) writeTree({ folder }, module.files?.(account) ?? {});
    writeTree({ folder }, homes[username]);
    unwritten = largeTrees[username];
  }

  mkdirSync(folder);
  furnish();
  return {
    account,
    reset() {
      furnish();
      return account.setPassword(login.password);
    },
  };
}

export function createAccounts(surroundings: Surroundings) {
  const all = Object.values(logins).map(({ username }) => createAccount(username, surroundings));
  const byName = Object.fromEntries(all.map(({ account }) => [account.username, account]));
  return {
    accounts: byName as Record<AccountName, SandboxAccount>,
    async resetAccounts() {
      for (const { reset } of all) await reset();
    },
  };
}
