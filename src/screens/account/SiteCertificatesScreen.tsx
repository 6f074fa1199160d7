import { useNavigation } from '@react-navigation/native';

import type { BadgeProps } from '@/components/Badge';
import { FactList } from '@/components/FactList';
import { showActions, type Action } from '@/components/overlay/showActions';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/screen/Screen';
import { expiryOf, type SiteCertificate } from '@/domain/siteCertificate';
import { useFeatures } from '@/hooks/useFeatures';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatDate, formatDateTime } from '@/i18n/format';
import { startRenewal } from '@/services/panel/siteCertificates';
import { changeServer } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { siteCertificatesQuery } from './queries';

export function SiteCertificatesScreen() {
  const canRenew = useFeatures()('autossl');
  return (
    <Screen title={t('account.certificates.title')}>
      <QueryList
        query={useServerQuery(siteCertificatesQuery)}
        keyOf={({ site }) => site}
        renderRow={(certificate) => <CertificateRow {...{ certificate, canRenew }} />}
        searchText={namesOf}
        empty={{
          icon: 'ribbon-outline',
          title: t('account.certificates.empty.title'),
          message: t('account.certificates.empty.message'),
        }}
      />
    </Screen>
  );
}

const namesOf = ({ site, names }: SiteCertificate) => [site, ...names].join(' ');

function troubleOf(certificate: SiteCertificate): BadgeProps | undefined {
  const expiry = expiryOf(certificate);
  if (expiry === 'expired') return { label: t('certificate.expired'), tone: 'danger' };
  if (expiry === 'expiring') return { label: t('account.certificates.expiring'), tone: 'warning' };
  if (certificate.selfSigned)
    return { label: t('account.certificates.selfSigned'), tone: 'warning' };
  return undefined;
}

async function renew() {
  await changeServer(({ panel }) => startRenewal(panel), [siteCertificatesQuery]);
  toast.note(t('account.certificates.renewing'));
}

function CertificateRow({
  certificate,
  canRenew,
}: {
  certificate: SiteCertificate;
  canRenew: boolean;
}) {
  const navigation = useNavigation();
  const { site, names, issuer, expiresAt } = certificate;
  const trouble = troubleOf(certificate);
  const renewal: Action = {
    label: t('account.certificates.renew'),
    icon: 'refresh-outline',
    onPress: renew,
  };
  const askProvider: Action = {
    label: t('account.provider.title'),
    icon: 'help-buoy-outline',
    worksOffline: true,
    onPress: () =>
      navigation.navigate('ContactProvider', {
        subject: t('account.certificates.subject', { site }),
      }),
  };

  const inspect = () =>
    showActions({
      title: site,
      details: (
        <FactList
          copyable={false}
          facts={[
            { label: t('certificate.issuedTo'), value: names.join(', ') },
            { label: t('certificate.issuer'), value: issuer },
            {
              label: t('account.certificates.until'),
              value: formatDateTime(expiresAt),
              color: trouble?.tone,
            },
          ]}
        />
      ),
      actions: canRenew ? [renewal, askProvider] : [askProvider],
    });

  return (
    <Row
      icon="ribbon-outline"
      tone={trouble?.tone ?? 'success'}
      title={site}
      badges={trouble && [trouble]}
      detail={`${t('account.certificates.until')} ${formatDate(expiresAt)}`}
      onPress={inspect}
    />
  );
}
