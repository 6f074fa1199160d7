import { readHome } from '@/services/panel/account';
import { listProtectedFolders, readFolderPrivacy } from '@/services/panel/folderPrivacy';

import { defineKinds } from '../commands';

export default defineKinds({
  checks: [readFolderPrivacy, listProtectedFolders].map(
    (read) => async (panel) => read(panel, `${await readHome(panel)}/public_html`),
  ),
});
