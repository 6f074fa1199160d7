import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FactList } from '@/components/FactList';
import { Sheet } from '@/components/overlay/Sheet';
import { Section } from '@/components/Section';
import type { Certificate, CertificateQuestion } from '@/domain/certificate';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/format';

export function CertificateFacts({ certificate }: { certificate: Certificate }) {
  const { names, issuer, expiresAt, fingerprint } = certificate;
  const expired = expiresAt < new Date();
  return (
    <FactList
      copyable={false}
      facts={[
        { label: t('certificate.issuedTo'), value: names.join(', ') },
        { label: t('certificate.issuer'), value: issuer },
        {
          label: t(expired ? 'certificate.expired' : 'certificate.expires'),
          value: formatDateTime(expiresAt),
          color: expired ? 'danger' : 'ink',
        },
        // Rows of eight bytes are easier to compare than one long line.
        {
          label: t('certificate.fingerprint'),
          value: fingerprint.replace(/(.{24})/g, '$1\n'),
          mono: true,
        },
      ]}
    />
  );
}

interface Props {
  question: CertificateQuestion;
  onAnswer: (trusted: boolean) => void;
}

export function CertificateSheet({
  question: { host, port, certificate, previous },
  onAnswer,
}: Props) {
  return (
    <Sheet
      title={t(previous ? 'certificate.changedTitle' : 'certificate.unknownTitle')}
      subtitle={t('certificate.endpoint', { host, port })}
      onClose={() => onAnswer(false)}
      footer={
        <ButtonRow>
          <Button
            variant="tinted"
            tone="neutral"
            label={t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            tone={previous ? 'danger' : 'accent'}
            label={t('certificate.trust')}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      }
    >
      {previous ? (
        <>
          <Banner tone="danger" message={t('certificate.changedMessage')} />
          <Section title={t('certificate.now')}>
            <CertificateFacts certificate={certificate} />
          </Section>
          <Section title={t('certificate.before')}>
            <CertificateFacts certificate={previous} />
          </Section>
        </>
      ) : (
        <>
          <Banner tone="warning" message={t('certificate.unknownMessage')} />
          <CertificateFacts certificate={certificate} />
        </>
      )}
    </Sheet>
  );
}
