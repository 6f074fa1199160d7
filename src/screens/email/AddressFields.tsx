import { useController, type FieldValues } from 'react-hook-form';

import type { Bound } from '@/components/form/Field';
import { Select } from '@/components/form/Select';
import { TextField } from '@/components/form/TextField';
import { domainOptions } from '@/domain/domain';
import { readTypedAddress } from '@/domain/mailAddress';
import { t } from '@/i18n';

interface Props<Values extends FieldValues, Clean> extends Bound<Values, string, Clean> {
  domainName: Bound<Values, string, Clean>['name'];
  domains: string[];
  label: string;
}

/** A name and a domain picker, which follows a whole address that is typed or pasted. */
export function AddressFields<Values extends FieldValues, Clean>(props: Props<Values, Clean>) {
  const { control, name, domainName, domains, label } = props;
  const typed = useController({ control, name }).field;
  const picked = useController({ control, name: domainName }).field;
  const isWhole = typed.value.includes('@');

  function follow(text: string) {
    const { domain } = readTypedAddress(text);
    if (domain && domains.includes(domain)) picked.onChange(domain);
  }

  function pick(domain: string) {
    picked.onChange(domain);
    typed.onChange(readTypedAddress(typed.value).name);
  }

  return (
    <>
      <TextField
        {...{ control, name, label }}
        suffix={isWhole ? undefined : `@${picked.value}`}
        inputMode="email"
        enterKeyHint="next"
        autoFocus={typed.value === ''}
        onChangeText={follow}
      />
      {domains.length > 1 && (
        <Select
          label={t('common.domain')}
          options={domainOptions(domains)}
          value={picked.value}
          onChange={pick}
        />
      )}
    </>
  );
}
