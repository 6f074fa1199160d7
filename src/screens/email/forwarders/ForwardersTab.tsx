import { useNavigation } from '@react-navigation/native';

import { showActions, type Action } from '@/components/overlay/showActions';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { forwardersOf, targetOf, type Forwarder, type Forwarding } from '@/domain/forwarder';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';

import { forwardersQuery } from '../queries';
import { describeTarget, TargetLines } from '../TargetLines';
import { confirmForwarderDeletion } from './changes';

const MOST_TARGETS_IN_ROW = 4;
const searchText = ({ source, destinations }: Forwarding) => `${source} ${destinations.join(' ')}`;

export function ForwardersTab() {
  const navigation = useNavigation();
  return (
    <QueryList
      query={useServerQuery(forwardersQuery)}
      keyOf={({ source }) => source}
      renderRow={(forwarding) => <ForwardingRow forwarding={forwarding} />}
      searchText={searchText}
      searchPlaceholder={t('email.forwarders.search')}
      empty={{
        icon: 'arrow-redo-outline',
        title: t('email.forwarders.empty.title'),
        message: t('email.forwarders.empty.message'),
      }}
      add={{ label: t('email.forwarders.new'), onPress: () => navigation.navigate('NewForwarder') }}
    />
  );
}

function deleteAction(forwarder: Forwarder): Action {
  const target = targetOf(forwarder);
  return {
    label:
      target.kind === 'address'
        ? t('email.forwarders.stop', { target: target.text })
        : t('email.deleteRule', { name: describeTarget(target) }),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => confirmForwarderDeletion(forwarder),
  };
}

function ForwardingRow({ forwarding }: { forwarding: Forwarding }) {
  const navigation = useNavigation();
  const { source } = forwarding;
  const isDomain = forwarding.kind === 'domain';
  const forwarders = forwardersOf(forwarding);

  function openMenu() {
    const add: Action = {
      label: t('email.forwarders.addTarget'),
      icon: 'add',
      onPress: () => navigation.navigate('NewForwarder', { source }),
    };
    const deletions = forwarders.map(deleteAction);
    showActions({ title: source, actions: isDomain ? deletions : [add, ...deletions] });
  }

  return (
    <Row
      icon={isDomain ? 'globe-outline' : 'arrow-redo-outline'}
      tone={isDomain ? 'info' : 'accent'}
      title={source}
      badges={isDomain ? [{ label: t('email.forwarders.kinds.domain'), tone: 'info' }] : []}
      onPress={openMenu}
    >
      <TargetLines targets={forwarders.map(targetOf)} most={MOST_TARGETS_IN_ROW} />
    </Row>
  );
}
