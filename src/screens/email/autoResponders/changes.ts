import { confirmDelete } from '@/components/overlay/confirm';
import type { AutoResponder } from '@/domain/autoResponder';
import { t } from '@/i18n';
import { deleteAutoResponder, saveAutoResponder } from '@/services/panel/autoResponders';
import { changeServer, patchServerData } from '@/stores/serverData';

import { respondersOfQuery, respondersQuery } from '../queries';

function showInLists(email: string, ...saved: AutoResponder[]) {
  for (const query of [respondersQuery, respondersOfQuery(email)])
    patchServerData(query, (all) => [...all.filter((each) => each.email !== email), ...saved]);
}

export async function saveResponder(responder: AutoResponder, intent: 'create' | 'change') {
  await changeServer(({ panel }) => saveAutoResponder(panel, responder, intent), [respondersQuery]);
  showInLists(responder.email, responder);
}

export const confirmResponderDeletion = (email: string) =>
  confirmDelete(t('email.responders.inSentence', { email }), {
    message: t('email.responders.deleteMessage'),
    async action() {
      await changeServer(({ panel }) => deleteAutoResponder(panel, email), [respondersQuery]);
      showInLists(email);
    },
  });
