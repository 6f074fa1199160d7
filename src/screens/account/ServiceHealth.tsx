import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { HealthCheck } from '@/domain/serverDetails';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';

const TONES = { up: 'success', down: 'danger', unknown: 'neutral' } as const;

function verdictOf({ reading, state }: HealthCheck) {
  if (reading === '') return t(`account.health.${state}`);
  return state === 'down' ? t('account.health.high', { reading }) : reading;
}

export function ServiceHealth({ checks }: { checks: HealthCheck[] }) {
  const online = useOnline();
  return (
    <Section title={t('account.health.title')}>
      <Card>
        {checks.map((check, index) => (
          <View key={index} accessible style={styles.line}>
            <Text variant="label" color={online ? 'ink' : 'muted'} selectable>
              {check.name}{' '}
              <Text variant="detail" color="muted" style={styles.version}>
                {check.version}
              </Text>
            </Text>
            <Badge label={verdictOf(check)} tone={online ? TONES[check.state] : 'neutral'} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  version: { fontWeight: '400' },
});
