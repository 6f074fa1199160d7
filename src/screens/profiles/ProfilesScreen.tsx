import { StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/AddButton';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Notice } from '@/components/state/Notice';
import { OfflineBanner } from '@/components/state/QueryState';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { useProfiles } from '@/stores/profiles';

import { ProfileRow } from './ProfileRow';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const profiles = useProfiles((state) => state.profiles);
  const add = { label: t('profiles.add'), onPress: () => navigation.navigate('ProfileEditor') };
  const promise = (
    <View style={styles.promise}>
      <Icon name="lock-closed-outline" size={14} color="muted" />
      <Text variant="detail" color="muted">
        {t('profiles.promise')}
      </Text>
    </View>
  );

  return (
    <Screen
      title={t('profiles.title')}
      onBack={null}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('profiles.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <List
        items={profiles}
        keyOf={({ id }) => id}
        renderRow={(profile) => <ProfileRow profile={profile} />}
        header={!useOnline() && <OfflineBanner />}
        footer={promise}
        whenEmpty={
          <>
            <Notice
              icon="server-outline"
              title={t('profiles.empty.title')}
              message={t('profiles.empty.message')}
            >
              <Button icon="add" {...add} />
            </Notice>
            {promise}
          </>
        }
      />
      {profiles.length > 0 && <AddButton worksOffline {...add} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  promise: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
