import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { ChoiceField, SwitchField } from '@/components/form/choiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { AwaitData } from '@/components/screen/AwaitData';
import { domainOptions } from '@/domain/domain';
import { REDIRECT_TYPES, sourceOf, WWW_OPTIONS } from '@/domain/redirect';
import { redirectForm } from '@/domain/redirectForm';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { addRedirect } from '@/services/panel/redirects';
import { domainsQuery } from '@/stores/accountQueries';
import { allFolders } from '@/stores/fileQueries';
import { changeServer } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { redirectsQuery } from './queries';

export function NewRedirectScreen() {
  return (
    <AwaitData title={t('domains.redirects.new')} query={useServerQuery(domainsQuery)}>
      {(domains) => <NewRedirectForm domains={domains.map(({ name }) => name)} />}
    </AwaitData>
  );
}

function NewRedirectForm({ domains }: { domains: string[] }) {
  const navigation = useNavigation();
  const form = useAppForm({
    schema: redirectForm(useServerQuery(redirectsQuery).data ?? []),
    initial: {
      domain: domains[0] ?? '',
      path: '',
      target: '',
      type: 301,
      www: 'both',
      wildcard: false,
    },
    save: (redirect) =>
      changeServer(({ panel }) => addRedirect(panel, redirect), [redirectsQuery, allFolders]),
    onSaved(_, redirect) {
      toast.done(t('common.created', { name: sourceOf(redirect) }));
      navigation.goBack();
    },
  });
  const { control, trigger } = form;
  const { isSubmitted } = useFormState({ control });
  const { domain, path, www, wildcard } = useWatch({ control });
  // A loop is reported beside the target, but any of these can end it.
  useEffect(() => {
    if (isSubmitted) void trigger('target');
  }, [isSubmitted, trigger, domain, path, www, wildcard]);
  const type = REDIRECT_TYPES[useWatch({ control, name: 'type' })];

  return (
    <FormScreen
      title={t('domains.redirects.new')}
      form={form}
      submitLabel={t('domains.redirects.create')}
    >
      <ChoiceField
        as="sheet"
        control={control}
        name="domain"
        label={t('common.domain')}
        options={domainOptions(domains)}
      />
      <TextField
        control={control}
        name="path"
        label={t('domains.redirects.path')}
        hint={t('domains.redirects.pathHint')}
        placeholder="/"
        inputMode="url"
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="target"
        label={t('domains.redirects.target')}
        placeholder="https://"
        inputMode="url"
        enterKeyHint="done"
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('domains.redirects.type')}
        hint={t(`domains.redirects.typeHints.${type}`)}
        options={Object.entries(REDIRECT_TYPES).map(([status, name]) => ({
          value: Number(status),
          label: t(`domains.redirects.types.${name}`),
        }))}
      />
      <ChoiceField
        as="sheet"
        control={control}
        name="www"
        label={t('domains.redirects.www')}
        options={WWW_OPTIONS.map((value) => ({
          value,
          label: t(`domains.redirects.wwwOptions.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="wildcard"
        label={t('domains.redirects.wildcard')}
        detail={t('domains.redirects.wildcardDetail')}
      />
    </FormScreen>
  );
}
