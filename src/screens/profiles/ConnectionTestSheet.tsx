import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Icon, type IconName } from '@/components/Icon';
import { Sheet } from '@/components/overlay/Sheet';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { CertificateQuestion, TrustRecords } from '@/domain/certificate';
import { failedWith } from '@/domain/failure';
import type { Profile, Secrets } from '@/domain/profile';
import { t } from '@/i18n';
import { network } from '@/platform/network';
import { randomBytes } from '@/platform/random';
import { testConnection, type CheckResult, type TestReport } from '@/services/connectionTest';
import { ask } from '@/stores/overlays';
import { usePalette } from '@/theme';

import { CertificateSheet } from './CertificateSheet';

interface Candidate {
  profile: Profile;
  secrets: Secrets;
  trust: TrustRecords;
}

/** Gives the profile to save, with any port that the owner took over, or nothing to keep editing. */
export const showConnectionTest = (candidate: Candidate) =>
  ask<Profile>((answer) => <ConnectionTestSheet {...candidate} answer={answer} />);

function ConnectionTestSheet({
  secrets,
  trust,
  answer,
  ...props
}: Candidate & { answer: (profile?: Profile) => void }) {
  const [profile, setProfile] = useState(props.profile);
  const [{ panel, ftp, otherFtpPort }, setReport] = useState<TestReport>({});

  useEffect(() => {
    const askOwner = (question: CertificateQuestion) =>
      ask<boolean>((onAnswer) => <CertificateSheet question={question} onAnswer={onAnswer} />);
    return testConnection(
      { address: profile, secrets, network, randomBytes, trust },
      askOwner,
      setReport,
    );
  }, [profile, secrets, trust]);

  function tryPort(ftpPort: number) {
    setReport({ panel });
    setProfile({ ...profile, ftpPort, fileRoute: null });
  }

  const panelWorks = panel === 'passed';
  const ftpIsBarred = panelWorks && failedWith(ftp, 'signInRefused');
  const anyFailed = [panel, ftp].some((result) => typeof result === 'object');
  return (
    <Sheet
      title={t('profiles.test.title')}
      subtitle={`${profile.username} · ${profile.host}`}
      onClose={() => answer(panelWorks && !anyFailed ? profile : undefined)}
      footer={
        panel && (
          <ButtonRow>
            {anyFailed && (
              <Button variant="tinted" label={t('common.discard.keep')} onPress={answer} />
            )}
            {(panelWorks || ftp === 'passed') && (
              <Button
                label={t('common.done')}
                onPress={() => answer(ftpIsBarred ? { ...profile, fileRoute: 'panel' } : profile)}
              />
            )}
          </ButtonRow>
        )
      }
    >
      <CheckRow
        icon="speedometer-outline"
        title={t('profiles.test.panel')}
        port={profile.panelPort}
        result={panel}
      />
      <CheckRow
        icon="swap-vertical-outline"
        title={t('profiles.test.ftp')}
        port={profile.ftpPort}
        result={ftp}
      />
      {otherFtpPort && (
        <Button
          variant="tinted"
          icon="color-wand-outline"
          label={t('profiles.test.usePort', { port: otherFtpPort })}
          onPress={() => tryPort(otherFtpPort)}
        />
      )}
      {panelWorks && ftp && ftp !== 'passed' && (
        <Text variant="detail" color="muted">
          {t('profiles.test.filesByPanel')}
        </Text>
      )}
    </Sheet>
  );
}

function CheckRow({
  result,
  port,
  ...row
}: {
  icon: IconName;
  title: string;
  port: number;
  result?: CheckResult;
}) {
  const { muted } = usePalette();
  if (!result)
    return (
      <Row
        {...row}
        detail={t('profiles.test.running')}
        value={<ActivityIndicator aria-hidden color={muted} />}
      />
    );
  if (typeof result === 'object') {
    return (
      <Row
        {...row}
        tone="danger"
        lines={0}
        detail={result.message}
        value={<Icon name="close-circle" size={24} color="danger" />}
      />
    );
  }
  const passed = result === 'passed';
  return (
    <Row
      {...row}
      tone={passed ? 'success' : 'neutral'}
      lines={0}
      detail={t(`profiles.test.${result}`, { port })}
      value={passed && <Icon name="checkmark-circle" size={24} color="success" />}
    />
  );
}
