import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { showActions } from '@/components/overlay/showActions';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { responderStatus, type AutoResponder } from '@/domain/autoResponder';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

import { respondersQuery } from '../queries';
import { confirmResponderDeletion } from './changes';

const TONES = { active: 'success', scheduled: 'info', ended: 'neutral' } as const;

const searchText = ({ email, subject }: AutoResponder) => `${email} ${subject}`;
const byAddress = (all: readonly AutoResponder[]) =>
  [...all].sort((a, b) => (a.email < b.email ? -1 : 1));

export function RespondersTab() {
  const navigation = useNavigation();
  return (
    <QueryList
      query={useServerQuery(respondersQuery)}
      keyOf={({ email }) => email}
      renderRow={(responder) => <ResponderRow responder={responder} />}
      searchText={searchText}
      arrange={byAddress}
      empty={{
        icon: 'airplane-outline',
        title: t('email.responders.empty.title'),
        message: t('email.responders.empty.message'),
      }}
      add={{
        label: t('email.responders.new'),
        onPress: () => navigation.navigate('NewAutoResponder'),
      }}
    />
  );
}

function describePeriod({ start, stop }: AutoResponder): string {
  if (start && stop) return `${formatDate(start)} – ${formatDate(stop)}`;
  if (start) return t('email.responders.since', { date: formatDate(start) });
  return stop
    ? t('email.responders.until', { date: formatDate(stop) })
    : t('email.responders.noEnd');
}

function ResponderRow({ responder }: { responder: AutoResponder }) {
  const navigation = useNavigation();
  const { email, subject } = responder;
  const status = responderStatus(responder);
  const edit = () => navigation.navigate('AutoResponder', { email });
  const openMenu = () =>
    showActions({
      title: email,
      subtitle: subject,
      actions: [
        { label: t('common.edit'), icon: 'create-outline', onPress: edit },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => confirmResponderDeletion(email),
        },
      ],
    });

  return (
    <Row
      icon="airplane-outline"
      tone={TONES[status]}
      title={email}
      detail={subject}
      onPress={edit}
      onMore={openMenu}
    >
      <View style={styles.period}>
        <Badge label={t(`email.responders.status.${status}`)} tone={TONES[status]} />
        <Text variant="detail" color="muted">
          {describePeriod(responder)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
