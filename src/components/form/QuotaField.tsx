import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { t } from '@/i18n';
import { formatMegabytes } from '@/i18n/format';

import { Pills, type Option } from '../Pills';
import { Field, type Bound } from './Field';
import { TextBox } from './TextBox';

const PRESETS_MB = [250, 500, 1024, 5120];
const CUSTOM = 'custom';

/** Holds typed megabytes, or null for unlimited: the input of the `quotaMegabytes` rule. */
export function QuotaField<Values extends FieldValues, Clean>(
  props: Bound<Values, string | null, Clean> & { capMB?: number | null },
) {
  const { control, name, capMB = null } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const presets: Option<string | null>[] = [
    ...PRESETS_MB.filter((size) => capMB === null || size < capMB),
    ...(capMB === null ? [] : [capMB]),
  ].map((size) => ({ value: String(size), label: formatMegabytes(size) }));
  if (capMB === null) presets.push({ value: null, label: t('common.unlimited') });

  const [choseCustom, setChoseCustom] = useState(false);
  const isCustom = choseCustom || !presets.some((preset) => preset.value === value);
  const notes = {
    error: fieldState.error?.message,
    hint: capMB === null ? undefined : t('common.quota.cap', { limit: formatMegabytes(capMB) }),
  };

  function choose(choice: string | null) {
    setChoseCustom(choice === CUSTOM);
    onChange(choice === CUSTOM ? (value ?? '') : choice);
  }

  function type(text: string) {
    setChoseCustom(true);
    onChange(text);
  }

  return (
    <View style={{ gap: 10 }}>
      <Field label={t('common.quota.label')} {...(!isCustom && notes)}>
        <Pills
          label={t('common.quota.label')}
          options={[...presets, { value: CUSTOM, label: t('common.quota.custom') }]}
          value={isCustom ? CUSTOM : value}
          onChange={choose}
        />
      </Field>
      {isCustom && (
        <TextBox
          ref={ref}
          label={t('common.quota.megabytes')}
          inputMode="numeric"
          suffix="MB"
          autoFocus={choseCustom}
          selectTextOnFocus
          value={value ?? ''}
          onChangeText={type}
          {...notes}
        />
      )}
    </View>
  );
}
