import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { Pills, type Option } from '@/components/Pills';
import { Row } from '@/components/Row';
import { Body } from '@/components/screen/Body';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { Preferences } from '@/domain/preferences';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { appInfo } from '@/platform/appInfo';
import { switchAppLock } from '@/stores/appLock';
import { changePreferences, usePreferences } from '@/stores/preferences';
import { toast } from '@/stores/toasts';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const automatic = { value: 'system', label: t('settings.system') } as const;
  return (
    <Screen title={t('profiles.settings')}>
      <Body>
        <Card>
          <Choice
            name="theme"
            options={[
              automatic,
              { value: 'light', label: t('settings.light') },
              { value: 'dark', label: t('settings.dark') },
            ]}
          />
          <Choice
            name="language"
            options={[
              automatic,
              { value: 'en', label: t('settings.english') },
              { value: 'es', label: t('settings.spanish') },
            ]}
          />
        </Card>
        <Section title={t('settings.privacy.title')}>
          <AppLockSwitch />
          <Card>
            <Text role="heading" variant="label">
              {t('settings.privacy.heading')}
            </Text>
            {(['logins', 'feedback', 'nothingElse'] as const).map((point) => (
              <Text key={point} color="muted">
                {t(`settings.privacy.${point}`)}
              </Text>
            ))}
          </Card>
        </Section>
        <Section title={t('settings.about')}>
          <Row
            icon="chatbubble-outline"
            tone="success"
            title={t('dashboard.sections.Feedback')}
            detail={t('settings.feedbackDetail')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <Row
            icon="information-circle-outline"
            tone="info"
            title="Hostkeel"
            detail={t('settings.version', { version: appInfo.appVersion })}
          />
        </Section>
      </Body>
    </Screen>
  );
}

function Choice<Name extends 'theme' | 'language'>({
  name,
  options,
}: {
  name: Name;
  options: Option<Preferences[Name]>[];
}) {
  const label = t(`settings.${name}`);
  return (
    <Field label={label}>
      <Pills
        label={label}
        options={options}
        value={usePreferences((preferences) => preferences[name])}
        onChange={(value) => changePreferences({ [name]: value }).catch(toast.failed)}
      />
    </Field>
  );
}

function AppLockSwitch() {
  const change = useTask(async (on: boolean) => {
    if ((await switchAppLock(on)) === 'noDeviceCode' && on)
      toast.note(t('settings.lock.needsCode'));
  });
  return (
    <SwitchRow
      icon="finger-print-outline"
      label={t('settings.lock.title')}
      detail={t('settings.lock.detail')}
      value={usePreferences((preferences) => preferences.appLock)}
      busy={change.busy}
      onChange={change.run}
    />
  );
}
