import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/form/choiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { AwaitData } from '@/components/screen/AwaitData';
import type { ScreenProps } from '@/components/screen/routes';
import { domainOptions } from '@/domain/domain';
import { FORWARDER_FEATURES, newForwarderForm } from '@/domain/forwarder';
import { readTypedAddress } from '@/domain/mailAddress';
import { useAppForm } from '@/hooks/useAppForm';
import { useFeatures } from '@/hooks/useFeatures';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { toast } from '@/stores/toasts';

import { AddressFields } from '../AddressFields';
import { mailDomainsQuery } from '../queries';
import { addForwarding } from './changes';

export function NewForwarderScreen({ route }: ScreenProps<'NewForwarder'>) {
  return (
    <AwaitData title={t('email.forwarders.new')} query={useServerQuery(mailDomainsQuery)}>
      {(domains) => <ForwarderForm domains={domains} source={route.params?.source} />}
    </AwaitData>
  );
}

function ForwarderForm({ domains, source = '' }: { domains: string[]; source?: string }) {
  const navigation = useNavigation();
  const allows = useFeatures();
  const kinds = (['email', 'domain'] as const).filter((kind) => allows(FORWARDER_FEATURES[kind]));
  const { name, domain } = readTypedAddress(source);
  const form = useAppForm({
    schema: newForwarderForm(domains),
    initial: {
      kind: kinds[0] ?? 'email',
      name,
      domain: domain ?? domains[0] ?? '',
      addresses: '',
      targetDomain: '',
    },
    save: addForwarding,
    fieldFor: { alreadyExists: 'domain' },
    onSaved(_, saved) {
      toast.done(t('email.forwarders.created', { source: saved.source }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const isDomain = useWatch({ control, name: 'kind' }) === 'domain';

  return (
    <FormScreen
      title={t('email.forwarders.new')}
      form={form}
      submitLabel={t('email.forwarders.create')}
    >
      {kinds.length > 1 && !source && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('email.forwarders.kinds.label')}
          options={kinds.map((value) => ({ value, label: t(`email.forwarders.kinds.${value}`) }))}
        />
      )}
      {!isDomain && (
        <>
          <AddressFields
            control={control}
            name="name"
            domainName="domain"
            label={t('email.address.label')}
            domains={domains}
          />
          <TextField
            control={control}
            name="addresses"
            label={t('email.forwardTo')}
            hint={t('email.forwarders.addressesHint')}
            inputMode="email"
            enterKeyHint="done"
            autoFocus={source !== ''}
            onSubmitEditing={form.submit}
          />
        </>
      )}
      {isDomain && (
        <>
          <ChoiceField
            as="sheet"
            control={control}
            name="domain"
            label={t('common.domain')}
            options={domainOptions(domains)}
          />
          <TextField
            control={control}
            name="targetDomain"
            label={t('email.forwarders.targetDomain')}
            hint={t('email.forwarders.domainHint')}
            inputMode="url"
            enterKeyHint="done"
            onSubmitEditing={form.submit}
          />
        </>
      )}
    </FormScreen>
  );
}
