import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { copyText } from '@/components/copyText';
import { showActions, type Action } from '@/components/overlay/showActions';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { showName } from '@/domain/remotePath';
import { findCulprit, type Culprit, type SiteError } from '@/domain/siteError';
import { t } from '@/i18n';

import { formatMoment } from './formatMoment';

interface Props {
  error: SiteError;
  home: string;
  docRoot: string | null;
}

const openLabel = ({ path, line }: Culprit) =>
  t(`stats.errors.${line ? 'openAt' : 'open'}`, { name: showName(path), line: line ?? '' });

export function SiteErrorRow({ error, home, docRoot }: Props) {
  const navigation = useNavigation();
  const { message, text, time, count, serious } = error;
  const culprit = findCulprit(message, home, docRoot);
  const headline = culprit?.problem ?? message;
  const when = [time && formatMoment(time), count > 1 && t('stats.errors.times', { count })]
    .filter(Boolean)
    .join(' · ');

  const open: Action | null = culprit && {
    label: openLabel(culprit),
    icon: 'create-outline',
    onPress() {
      const { problem, ...place } = culprit;
      navigation.navigate('TextFile', place);
    },
  };
  const copy: Action = {
    label: t('stats.errors.copy'),
    icon: 'copy-outline',
    worksOffline: true,
    onPress: () => copyText(text),
  };
  const showEntry = () =>
    showActions({
      title: t('stats.errors.entry'),
      subtitle: when,
      details: (
        <Card>
          <Text variant="detail" mono selectable>
            {text}
          </Text>
        </Card>
      ),
      actions: open ? [open, copy] : [copy],
    });

  return (
    <Row
      icon={serious ? 'alert-circle-outline' : 'warning-outline'}
      tone={serious ? 'danger' : 'warning'}
      lines={3}
      title={home ? headline.replaceAll(`${home}/`, '') : headline}
      detail={when}
      onPress={open?.onPress ?? showEntry}
      onMore={showEntry}
    >
      {open && (
        <Text variant="small" color="accent">
          {open.label}
        </Text>
      )}
    </Row>
  );
}
