import { useState } from 'react';

import { AwaitData } from '@/components/screen/AwaitData';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { ItemBody } from '@/components/state/QueryState';
import type { AutoResponder } from '@/domain/autoResponder';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';

import { mailDomainsQuery, respondersQuery } from '../queries';
import { ResponderForm } from './ResponderForm';

export function NewResponderScreen() {
  const title = t('email.responders.new');
  return (
    <AwaitData title={title} query={useServerQuery(mailDomainsQuery)}>
      {(domains) => <ResponderForm title={title} domains={domains} />}
    </AwaitData>
  );
}

export function EditResponderScreen({ route }: ScreenProps<'AutoResponder'>) {
  const { email } = route.params;
  const title = t('email.responders.one');
  const responders = useServerQuery(respondersQuery);
  const isThisOne = (responder: AutoResponder) => responder.email === email;
  const listed = responders.data?.find(isThisOne);
  // Once open, the form stays, whatever a refresh brings.
  const [existing, setExisting] = useState(listed);
  if (listed && !existing) setExisting(listed);

  if (existing) return <ResponderForm title={title} existing={existing} />;
  return (
    <Screen title={title}>
      <ItemBody query={responders} name={t('email.responders.of', { email })} find={isThisOne}>
        {() => null}
      </ItemBody>
    </Screen>
  );
}
