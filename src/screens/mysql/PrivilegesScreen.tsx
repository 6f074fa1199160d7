import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { FormScreen } from '@/components/form/FormScreen';
import { confirm } from '@/components/overlay/confirm';
import { Row } from '@/components/Row';
import { AwaitData } from '@/components/screen/AwaitData';
import type { ScreenProps } from '@/components/screen/routes';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Failure } from '@/domain/failure';
import {
  ALL_PRIVILEGES,
  hasPrivilege,
  PRIVILEGE_GROUPS,
  togglePrivilege,
  unlistedPrivileges,
} from '@/domain/mysql';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { says, t } from '@/i18n';
import { toast } from '@/stores/toasts';

import { saveGrant } from './changes';
import { privilegesQuery } from './queries';

type Props = ScreenProps<'DbPrivileges'>;

const GROUPS = ['data', 'tables', 'programs', 'unlisted'] as const;

export function PrivilegesScreen(props: Props) {
  const { user, database } = props.route.params;
  // Saving replaces the whole set, so the form never starts from a remembered one.
  const current = useServerQuery(privilegesQuery(user, database), { gcTime: 0 });
  return (
    <AwaitData title={t('mysql.privileges.title')} query={current}>
      {(held) => <PrivilegesForm {...props} held={held} />}
    </AwaitData>
  );
}

function PrivilegesForm({ navigation, route: { params: pair }, held }: Props & { held: string[] }) {
  const confirmRevoking = () =>
    confirm({
      title: t('mysql.privileges.revokeTitle', pair),
      message: t('mysql.privileges.revokeMessage', pair),
      confirmLabel: t('mysql.privileges.revoke'),
    });

  const fewest = held.length === 0 ? 1 : 0;
  const form = useAppForm({
    schema: z.object({
      privileges: z.array(z.string()).min(fewest, says('mysql.privileges.none')),
    }),
    initial: { privileges: held },
    async save({ privileges }) {
      if (privileges.length === 0 && !(await confirmRevoking())) throw new Failure('cancelled');
      await saveGrant({ ...pair, privileges });
    },
    onSaved(_, { privileges }) {
      toast.done(t(`mysql.privileges.${privileges.length > 0 ? 'saved' : 'revoked'}`));
      navigation.goBack();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'privileges' });
  const ticked = field.value;
  const toggle = (name: string) => field.onChange(togglePrivilege(ticked, name).sort());
  const groups = { ...PRIVILEGE_GROUPS, unlisted: unlistedPrivileges(held) };
  const revokes = ticked.length === 0 && held.length > 0;

  return (
    <FormScreen
      title={t('mysql.privileges.title')}
      form={form}
      submitLabel={t(revokes ? 'mysql.privileges.revoke' : 'common.save')}
    >
      <View style={styles.page}>
        <Text color="muted">
          {t('mysql.privileges.about', pair)} {held.length > 0 && t('mysql.privileges.howToRevoke')}
        </Text>
        {fieldState.error && <Banner tone="danger" message={fieldState.error.message} />}
        <Row
          checked={ticked.includes(ALL_PRIVILEGES)}
          title={t('mysql.privileges.all')}
          detail={t('mysql.privileges.allDetail')}
          onPress={() => toggle(ALL_PRIVILEGES)}
        />
        {GROUPS.filter((group) => groups[group].length > 0).map((group) => (
          <Section key={group} title={t(`mysql.privileges.groups.${group}`)}>
            <Card style={styles.grid}>
              {groups[group].map((name) => (
                <View key={name} style={styles.cell}>
                  <Checkbox
                    label={name}
                    checked={hasPrivilege(ticked, name)}
                    onChange={() => toggle(name)}
                  />
                </View>
              ))}
            </Card>
          </Section>
        ))}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  page: { gap: 12 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingVertical: 6,
    paddingHorizontal: 14,
  },
  cell: { minWidth: '50%', maxWidth: '100%' },
});
