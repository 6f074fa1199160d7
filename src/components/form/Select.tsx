import { t } from '@/i18n';

import { Icon } from '../Icon';
import { pickOption } from '../overlay/pickOption';
import type { Option } from '../Pills';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface Props<T> extends FieldProps {
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** One of many, picked in a sheet. */
export function Select<T>({ options, value, onChange, ...field }: Props<T>) {
  const { box, invalid } = useFieldStyles();
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? t('common.choose');

  async function pick() {
    const picked = await pickOption({ title: field.label, options, value });
    if (picked !== undefined) onChange(picked);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={pick}
        style={[box, !!field.error && invalid]}
      >
        <Text color={chosen ? 'ink' : 'muted'} numberOfLines={2} style={{ flex: 1, fontSize: 16 }}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </Field>
  );
}
