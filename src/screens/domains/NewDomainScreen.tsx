import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { FolderField } from '@/components/files/FolderField';
import { ChoiceField } from '@/components/form/choiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { AwaitData } from '@/components/screen/AwaitData';
import { domainOptions, readableName, type Domain, type ExtraKind } from '@/domain/domain';
import {
  domainForm,
  isValidDomain,
  suggestedDocRoot,
  wholeName,
  type NewDomain,
} from '@/domain/domainForm';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { addDomain } from '@/services/panel/domainChanges';
import { domainsQuery } from '@/stores/accountQueries';
import { toast } from '@/stores/toasts';

import { changeDomains } from './queries';

export const NewSubdomainScreen = () => <NewDomainScreen kind="sub" />;
export const NewParkedScreen = () => <NewDomainScreen kind="parked" />;
export const NewAddonScreen = () => <NewDomainScreen kind="addon" />;

function NewDomainScreen({ kind }: { kind: ExtraKind }) {
  return (
    <AwaitData title={t(`domains.${kind}.new`)} query={useServerQuery(domainsQuery)}>
      {(domains) => <NewDomainForm kind={kind} domains={domains} />}
    </AwaitData>
  );
}

function create(domain: NewDomain) {
  const { name, kind, docRoot } = domain;
  return changeDomains(
    (panel) => addDomain(panel, domain),
    (all) => [
      ...all.filter((each) => each.name !== name),
      { name, kind, docRoot: kind === 'parked' ? (all[0]?.docRoot ?? null) : docRoot },
    ],
  );
}

function NewDomainForm({ kind, domains }: { kind: ExtraKind; domains: Domain[] }) {
  const navigation = useNavigation();
  const names = domains.map(({ name }) => name);
  const [folderIsChosen, setFolderIsChosen] = useState(false);
  const form = useAppForm({
    schema: domainForm(kind, names),
    initial: { name: '', parent: names[0] ?? '', docRoot: '' },
    save: create,
    onSaved(_, { name }) {
      toast.done(t('common.created', { name: readableName(name) }));
      navigation.goBack();
    },
  });
  const { control, getValues, setValue } = form;
  const name = wholeName(kind, ...useWatch({ control, name: ['name', 'parent'] }));

  function suggestFolder() {
    if (folderIsChosen) return;
    const folder = suggestedDocRoot(wholeName(kind, ...getValues(['name', 'parent'])));
    setValue('docRoot', folder, { shouldValidate: folder !== '' });
  }

  const nameWords =
    kind === 'sub'
      ? {
          label: t('domains.form.subdomain'),
          placeholder: 'blog',
          hint: isValidDomain(name) ? readableName(name) : t('domains.form.labelInvalid'),
        }
      : {
          label: t('common.domain'),
          placeholder: 'example.org',
          hint: t('domains.form.registered'),
        };

  return (
    <FormScreen
      title={t(`domains.${kind}.new`)}
      form={form}
      submitLabel={t(`domains.${kind}.create`)}
    >
      <TextField
        {...nameWords}
        control={control}
        name="name"
        inputMode="url"
        enterKeyHint="done"
        autoFocus
        onChangeText={suggestFolder}
      />
      {kind === 'sub' && (
        <ChoiceField
          as="sheet"
          control={control}
          name="parent"
          label={t('common.domain')}
          options={domainOptions(names)}
          onChoose={suggestFolder}
        />
      )}
      {kind !== 'parked' && (
        <FolderField
          control={control}
          name="docRoot"
          label={t('domains.form.docRoot')}
          hint={t('domains.form.docRootHint')}
          placeholder="/public_html/…"
          enterKeyHint="done"
          onChangeText={(folder) => setFolderIsChosen(folder !== '')}
        />
      )}
      {kind === 'parked' && <Banner message={t('domains.parked.about')} />}
      {form.busy && <Banner tone="neutral" icon="time-outline" message={t('domains.form.slow')} />}
    </FormScreen>
  );
}
