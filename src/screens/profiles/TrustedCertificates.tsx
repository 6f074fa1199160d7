import { useEffect, useState } from 'react';

import { showActions } from '@/components/overlay/showActions';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import type { TrustRecord } from '@/domain/certificate';
import { t } from '@/i18n';
import { storage } from '@/stores/storage';
import { toast } from '@/stores/toasts';

import { CertificateFacts } from './CertificateSheet';

const titleOf = ({ host, port }: TrustRecord) => t('certificate.endpoint', { host, port });

export function TrustedCertificates({ profileId }: { profileId: string }) {
  const [records, setRecords] = useState<TrustRecord[]>([]);
  useEffect(() => void storage.trust(profileId).list().then(setRecords, toast.failed), [profileId]);
  const pins = records.filter(({ trustedBy }) => trustedBy === 'owner');
  if (pins.length === 0) return null;

  async function forget(pin: TrustRecord) {
    setRecords(await storage.trust(profileId).forget(pin));
    toast.done(t('certificate.forgotten'));
  }

  const inspect = (pin: TrustRecord) =>
    showActions({
      title: titleOf(pin),
      details: <CertificateFacts certificate={pin.certificate} />,
      actions: [
        {
          label: t('certificate.forget'),
          icon: 'trash-outline',
          destructive: true,
          worksOffline: true,
          onPress: () => forget(pin),
        },
      ],
    });

  return (
    <Section title={t('certificate.trusted')}>
      {pins.map((pin) => (
        <Row
          key={titleOf(pin)}
          icon="ribbon-outline"
          tone="success"
          title={titleOf(pin)}
          detail={pin.certificate.fingerprint}
          mono="detail"
          lines={1}
          onPress={() => inspect(pin)}
        />
      ))}
    </Section>
  );
}
