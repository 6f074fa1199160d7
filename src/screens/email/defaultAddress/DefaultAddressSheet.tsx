import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { ChoiceField } from '@/components/form/choiceFields';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import {
  DEFAULT_ADDRESS_CHOICES,
  defaultAddressForm,
  defaultTargetOf,
  type DefaultAddress,
} from '@/domain/defaultAddress';
import { useAppForm } from '@/hooks/useAppForm';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { t } from '@/i18n';
import { setDefaultAddress } from '@/services/panel/defaultAddresses';
import { changeServer, patchServerData } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { defaultAddressesQuery } from '../queries';
import { describeTarget } from '../TargetLines';

async function save(chosen: DefaultAddress) {
  await changeServer(({ panel }) => setDefaultAddress(panel, chosen), [defaultAddressesQuery]);
  patchServerData(defaultAddressesQuery, (all) =>
    all.map((each) => (each.domain === chosen.domain ? chosen : each)),
  );
}

export function DefaultAddressSheet(props: { current: DefaultAddress; onClose: () => void }) {
  const { current, onClose } = props;
  const username = useOpenProfile()?.username ?? '';
  const target = defaultTargetOf(current);
  const form = useAppForm({
    schema: defaultAddressForm(current.domain, username),
    initial: {
      choice: target.kind,
      address: target.kind === 'address' ? target.text : '',
      message: (target.kind === 'fail' && target.text) || t('email.default.usualMessage'),
    },
    save,
    onSaved() {
      toast.done(t('email.default.saved', { domain: current.domain }));
      onClose();
    },
  });
  const { control } = form;
  const choice = useWatch({ control, name: 'choice' });
  const lastField = { control, enterKeyHint: 'done', onSubmitEditing: form.submit } as const;

  return (
    <FormSheet
      title={t('email.default.title')}
      subtitle={current.domain}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {(target.kind === 'pipe' || target.kind === 'file') && (
        <Banner
          tone="warning"
          title={describeTarget(target)}
          message={t('email.default.replaces')}
        />
      )}
      <ChoiceField
        control={control}
        name="choice"
        label={t('email.default.question')}
        options={DEFAULT_ADDRESS_CHOICES.map((value) => ({
          value,
          label: t(`email.default.choices.${value}`),
        }))}
      />
      {choice === 'fail' && (
        <TextField
          {...lastField}
          name="message"
          label={t('email.default.message')}
          autoCapitalize="sentences"
        />
      )}
      {choice === 'address' && (
        <TextField
          {...lastField}
          name="address"
          label={t('email.forwardTo')}
          hint={t('email.default.forwardHint')}
          inputMode="email"
        />
      )}
      {choice === 'system' && <Banner message={t('email.default.systemHint', { username })} />}
      {choice === 'blackhole' && <Banner tone="warning" message={t('email.default.discardHint')} />}
    </FormSheet>
  );
}
