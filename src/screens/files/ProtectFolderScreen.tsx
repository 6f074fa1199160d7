import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { askNewPassword } from '@/components/form/askNewPassword';
import { confirm, confirmDelete } from '@/components/overlay/confirm';
import { showActions } from '@/components/overlay/showActions';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { QueryBody } from '@/components/state/QueryState';
import { SwitchRow } from '@/components/SwitchRow';
import type { FolderPrivacy } from '@/domain/folderPrivacy';
import { showName, showPath } from '@/domain/remotePath';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { PanelClient } from '@/services/panel/client';
import {
  addFolderUser,
  deleteFolderUser,
  setFolderPassword,
  setFolderProtection,
} from '@/services/panel/folderPrivacy';
import { changeServer, patchServerData } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { askFolderUser } from './askFolderUser';
import { action } from './menuActions';
import { allPrivacy, privacyQuery } from './queries';

export function ProtectFolderScreen({ route }: ScreenProps<'ProtectFolder'>) {
  const { path } = route.params;
  return (
    <Screen title={t('files.protect.title')}>
      <QueryBody query={useServerQuery(privacyQuery(path))}>
        {(privacy) => <Protection path={path} privacy={privacy} />}
      </QueryBody>
    </Screen>
  );
}

function Protection({ path, privacy }: { path: string; privacy: FolderPrivacy }) {
  const { dir, isProtected, users } = privacy;
  const name = showName(path);

  async function change(
    work: (panel: PanelClient) => Promise<void>,
    result?: Partial<FolderPrivacy>,
  ) {
    await changeServer(({ panel }) => work(panel), [allPrivacy]);
    patchServerData(privacyQuery(path), (before) => ({ ...before, ...result }));
  }

  const addUser = (subtitle?: string) =>
    askFolderUser({
      subtitle,
      async save(login) {
        await change((panel) => addFolderUser(panel, dir, login), {
          users: [...users, login.user].sort(),
        });
        toast.done(t('common.created', { name: login.user }));
      },
    });

  const toggle = useTask(async (enabled: boolean) => {
    const agreed = enabled
      ? users.length > 0 || (await addUser(t('files.protect.firstUser')))
      : await confirm({
          title: t('files.protect.openTitle', { name }),
          message: t('files.protect.openMessage'),
          confirmLabel: t('files.protect.open'),
        });
    if (!agreed) return;
    await change((panel) => setFolderProtection(panel, privacy, enabled), { isProtected: enabled });
    toast.done(t(enabled ? 'files.protect.turnedOn' : 'files.protect.turnedOff', { name }));
  });

  const changePassword = (user: string) =>
    askNewPassword({
      name: user,
      save: (password) => change((panel) => setFolderPassword(panel, dir, { user, password })),
    });

  const remove = (user: string) =>
    confirmDelete(user, {
      message: t(
        isProtected && users.length === 1 ? 'files.protect.deleteLast' : 'files.protect.deleteUser',
      ),
      action: () =>
        change((panel) => deleteFolderUser(panel, dir, user), {
          users: users.filter((other) => other !== user),
        }),
    });

  const showMenu = (user: string) =>
    showActions({
      title: user,
      actions: [
        action('password', () => changePassword(user)),
        action('delete', () => remove(user)),
      ],
    });

  return (
    <>
      <Row icon="folder" tone="warning" title={name} detail={showPath(path)} mono="detail" />
      <SwitchRow
        needsServer
        icon={isProtected ? 'lock-closed-outline' : 'lock-open-outline'}
        tone={isProtected ? 'success' : 'neutral'}
        label={t('files.protect.require')}
        detail={t(isProtected ? 'files.protect.isOn' : 'files.protect.isOff')}
        value={isProtected}
        busy={toggle.busy}
        onChange={toggle.run}
      />
      {isProtected && users.length === 0 && (
        <Banner tone="warning" message={t('files.protect.nobody')} />
      )}
      <Section title={t('files.protect.users')}>
        {users.map((user) => (
          <Row
            key={user}
            icon="person-outline"
            title={user}
            onPress={() => showMenu(user)}
            onMore={() => showMenu(user)}
          />
        ))}
        <Button
          needsServer
          variant="tinted"
          icon="person-add-outline"
          label={t('files.protect.addUser')}
          onPress={addUser}
        />
      </Section>
    </>
  );
}
