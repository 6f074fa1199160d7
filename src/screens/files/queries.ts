import { createPanelFolders } from '@/services/files/panelFolders';
import type { PanelClient } from '@/services/panel/client';
import { listProtectedFolders, readFolderPrivacy } from '@/services/panel/folderPrivacy';
import { serverQuery } from '@/stores/serverData';

export const allPrivacy = { key: ['privacy'] };

const aboutFolder =
  <T>(name: string, read: (panel: PanelClient, dir: string) => Promise<T>) =>
  (path: string) =>
    serverQuery([...allPrivacy.key, name, path], async ({ panel }) =>
      read(panel, await createPanelFolders(panel).locate(path)),
    );

export const privacyQuery = aboutFolder('own', readFolderPrivacy);
export const protectedInsideQuery = aboutFolder('inside', listProtectedFolders);
