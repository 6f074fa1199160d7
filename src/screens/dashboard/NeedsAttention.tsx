import { useNavigation } from '@react-navigation/native';

import { usageTone } from '@/components/Meter';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import type { AccountInfo } from '@/domain/account';
import { crowdedMailboxes, percentOf, shortagesOf, type Shortage } from '@/domain/attention';
import { mailboxShare, type Mailbox } from '@/domain/mailbox';
import { expiryOf, type SiteCertificate } from '@/domain/siteCertificate';
import { fullness, isOutOfFiles, isOverQuota } from '@/domain/usage';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { mailboxesQuery } from '@/stores/accountQueries';

import { siteCertificatesQuery } from '../account/queries';
import { useExtra } from './extras';

const REMEDIES = {
  disk: { icon: 'pie-chart-outline', route: 'FreeUpSpace' },
  files: { icon: 'documents-outline', route: 'FreeUpSpace' },
  bandwidth: { icon: 'speedometer-outline', route: 'Stats' },
} as const;

export function NeedsAttention({ info }: { info: AccountInfo }) {
  const inBanner = isOverQuota(info) ? 'disk' : isOutOfFiles(info) && 'files';
  const shortages = shortagesOf(info).filter(({ of }) => of !== inBanner);
  const [mailbox, ...moreMailboxes] = crowdedMailboxes(useExtra(mailboxesQuery) ?? []);
  const [certificate, ...moreCertificates] = (useExtra(siteCertificatesQuery) ?? []).filter(
    (each) => expiryOf(each) !== 'valid',
  );
  if (shortages.length === 0 && !mailbox && !certificate) return null;

  return (
    <Section title={t('dashboard.attention.title')}>
      {shortages.map((shortage) => (
        <ShortageRow key={shortage.of} {...shortage} />
      ))}
      {certificate && <CertificatesRow worst={certificate} others={moreCertificates.length} />}
      {mailbox && <MailboxesRow worst={mailbox} others={moreMailboxes.length} />}
    </Section>
  );
}

function ShortageRow({ of, share, level }: Shortage) {
  const navigation = useNavigation();
  return (
    <Row
      needsServer
      icon={REMEDIES[of].icon}
      tone={usageTone(share)}
      title={t(`dashboard.attention.${of}.${level}`)}
      detail={t(`dashboard.attention.${of}.detail`, { percent: percentOf(share) })}
      onPress={() => navigation.navigate(REMEDIES[of].route)}
    />
  );
}

const andOthers = (detail: string, count: number) =>
  count === 0 ? detail : t('dashboard.attention.andOthers', { detail, count });

function MailboxesRow({ worst, others }: { worst: Mailbox; others: number }) {
  const navigation = useNavigation();
  const { email } = worst;
  const share = mailboxShare(worst);
  const wording = fullness(share) === 'full' ? 'mailboxesFull' : 'mailboxes';
  const detail = t('dashboard.attention.mailboxUse', { email, percent: percentOf(share) });
  return (
    <Row
      needsServer
      icon="mail-unread-outline"
      tone={usageTone(share)}
      title={t(`dashboard.attention.${wording}`, { count: others + 1 })}
      detail={andOthers(detail, others)}
      onPress={() =>
        others === 0 ? navigation.navigate('Mailbox', { email }) : navigation.navigate('Email')
      }
    />
  );
}

function CertificatesRow({ worst, others }: { worst: SiteCertificate; others: number }) {
  const navigation = useNavigation();
  const expired = expiryOf(worst) === 'expired';
  return (
    <Row
      needsServer
      icon="ribbon-outline"
      tone={expired ? 'danger' : 'warning'}
      title={t(expired ? 'dashboard.attention.expired' : 'dashboard.attention.expiring')}
      detail={andOthers(`${worst.site} · ${formatDate(worst.expiresAt)}`, others)}
      onPress={() => navigation.navigate('SiteCertificates')}
    />
  );
}
