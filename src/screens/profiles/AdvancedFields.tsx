import { useState } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { SwitchField } from '@/components/form/choiceFields';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { CleanProfile, TypedProfile } from '@/domain/profileForm';
import { t } from '@/i18n';

const FOLDED = ['panelPort', 'ftpHost', 'ftpPort', 'ftpPassword'] as const;

export function AdvancedFields({
  control,
}: {
  control: Control<TypedProfile, unknown, CleanProfile>;
}) {
  const [open, setOpen] = useState(false);
  const { errors } = useFormState({ control });
  const [useToken, ftpTls, panelPort, ftpPort] = useWatch({
    control,
    name: ['useToken', 'ftpTls', 'panelPort', 'ftpPort'],
  });
  // An error is never folded out of sight.
  if (!open && FOLDED.some((name) => errors[name])) setOpen(true);

  return (
    <>
      <Touchable
        aria-label={t('profiles.advanced')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.fold}
      >
        <View style={styles.fill}>
          <Text variant="label" color="accent">
            {t('profiles.advanced')}
          </Text>
          <Text variant="detail" color="muted">
            {t('profiles.advancedSummary', { panelPort, ftpPort })}
          </Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="accent" />
      </Touchable>
      {open && (
        <>
          <TextField
            control={control}
            name="panelPort"
            label={t('profiles.panelPort')}
            inputMode="numeric"
          />
          <TextField
            control={control}
            name="ftpHost"
            label={t('profiles.ftpHost')}
            hint={t('profiles.ftpHostHint')}
            inputMode="url"
          />
          <TextField
            control={control}
            name="ftpPort"
            label={t('profiles.ftpPort')}
            inputMode="numeric"
          />
          {useToken && (
            <PasswordField
              control={control}
              name="ftpPassword"
              label={t('signIn.ftpPassword')}
              hint={t('signIn.ftpPasswordHint')}
            />
          )}
          <SwitchField
            control={control}
            name="ftpPassive"
            label={t('profiles.passive')}
            detail={t('profiles.passiveDetail')}
          />
          <SwitchField control={control} name="ftpTls" label={t('profiles.encrypt')} />
          {!ftpTls && <Banner tone="warning" message={t('profiles.plainWarning')} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
