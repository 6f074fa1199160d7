import { useController, type FieldValues } from 'react-hook-form';

import { Pills, type Option } from '../Pills';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { Field, type Bound } from './Field';
import { Select } from './Select';

interface Props<Values extends FieldValues, T, Clean> extends Bound<Values, unknown, Clean> {
  label: string;
  hint?: string;
  options: Option<T>[];
  /** A few short choices fit as pills; the others are picked in a sheet. */
  as?: 'pills' | 'sheet';
  /** After the form has taken the value, for fields that follow from it. */
  onChoose?: (value: T) => void;
}

export function ChoiceField<Values extends FieldValues, T, Clean>(props: Props<Values, T, Clean>) {
  const { control, name, label, hint, options, as = 'pills', onChoose } = props;
  const { field, fieldState } = useController({ control, name });
  const notes = { label, hint, error: fieldState.error?.message };
  const choice = {
    options,
    value: field.value as T,
    onChange(value: T) {
      field.onChange(value);
      onChoose?.(value);
    },
  };
  return as === 'sheet' ? (
    <Select {...notes} {...choice} />
  ) : (
    <Field {...notes}>
      <Pills label={label} {...choice} />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Clean>({
  control,
  name,
  ...row
}: Bound<Values, boolean, Clean> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...row} value={value} onChange={onChange} />;
}
