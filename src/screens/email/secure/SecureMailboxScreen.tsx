import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Body } from '@/components/screen/Body';
import { Screen } from '@/components/screen/Screen';
import type { ScreenProps } from '@/components/screen/routes';
import { Section } from '@/components/Section';
import { OfflineBanner } from '@/components/state/QueryState';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';

import { AccessSwitches } from '../mailboxes/AccessSwitches';
import { MailRules, rereadMailRules } from './MailRules';
import { NewPasswordCard } from './NewPasswordCard';
import { STEPS, useLockDown, type Outcome, type Step } from './useLockDown';

const ICONS = { sending: 'paper-plane-outline', password: 'key-outline' } as const;

export function SecureMailboxScreen({ route }: ScreenProps<'SecureMailbox'>) {
  const { email } = route.params;
  const online = useOnline();
  const { password, outcomes, run, busy, started, finished } = useLockDown(email);

  async function secure() {
    await run();
    // Until now the intruder could still add rules.
    await rereadMailRules(email);
  }

  return (
    <Screen title={t('mailboxes.secure.title')}>
      <Body onRefresh={() => rereadMailRules(email)}>
        {!online && <OfflineBanner />}
        <Text variant="heading">{email}</Text>
        <Section title={t('mailboxes.secure.lockOut')}>
          {STEPS.map((step) => (
            <StepRow key={step} step={step} outcome={outcomes[step]} />
          ))}
          {!finished && (
            <Button
              needsServer
              icon="lock-closed-outline"
              label={t(started && !busy ? 'common.retry' : 'mailboxes.secure.start')}
              busy={busy}
              onPress={secure}
            />
          )}
          {started && (
            <NewPasswordCard password={password} confirmed={outcomes.password === 'done'} />
          )}
        </Section>
        <Section title={t('mailboxes.secure.review')}>
          <MailRules email={email} />
        </Section>
        <Section title={t('mailboxes.secure.restore')}>
          <AccessSwitches email={email} />
        </Section>
      </Body>
    </Screen>
  );
}

function StepRow({ step, outcome }: { step: Step; outcome: Outcome }) {
  if (typeof outcome === 'object') {
    const unknown = outcome.kind === 'outcomeUnknown';
    const tone = unknown ? 'warning' : 'danger';
    const label = t(unknown ? 'mailboxes.secure.unknown' : 'mailboxes.secure.failed');
    return (
      <Row
        lines={0}
        icon={unknown ? 'help-outline' : 'alert-outline'}
        tone={tone}
        title={t(`mailboxes.secure.${step}.planned.title`)}
        badges={[{ label, tone }]}
        detail={unknown ? t('mailboxes.secure.noAnswer') : outcome.message}
      />
    );
  }
  const state = outcome === 'done' ? outcome : 'planned';
  return (
    <Row
      lines={0}
      icon={state === 'done' ? 'checkmark' : ICONS[step]}
      tone={state === 'done' ? 'success' : 'accent'}
      title={t(`mailboxes.secure.${step}.${state}.title`)}
      detail={t(`mailboxes.secure.${step}.${state}.detail`)}
    />
  );
}
