import { useEffect } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field, useFieldStyles, type Bound } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/format';
import { toast } from '@/stores/toasts';

import { pickDateTime } from './pickDateTime';

interface Props<Values extends FieldValues, Clean> extends Bound<Values, Date | null, Clean> {
  label: string;
  /** What having no date means. */
  whenUnset: string;
  /** Where the picker starts while there is no date. */
  suggest: () => Date;
}

export function DateTimeField<Values extends FieldValues, Clean>(props: Props<Values, Clean>) {
  const { control, name, label, whenUnset, suggest } = props;
  const { box, invalid } = useFieldStyles();
  const { field, fieldState, formState } = useController({ control, name });
  const value: Date | null = field.value;
  const error = fieldState.error?.message;
  // A text field with an error scrolls into view by taking the focus, which this one cannot.
  useEffect(() => {
    if (error) toast.note(error);
  }, [error, formState.submitCount]);
  const shown = value ? formatDateTime(value) : whenUnset;
  const pick = useTask(async () => {
    const picked = await pickDateTime(label, value ?? suggest());
    if (picked) field.onChange(picked);
  });

  return (
    <Field {...{ label, error }}>
      <View style={[box, !!error && invalid, styles.box]}>
        <Touchable
          aria-label={`${label}: ${shown}`}
          onPress={() => pick.run()}
          style={styles.value}
        >
          <Icon name="calendar-outline" color="muted" />
          <Text style={styles.text}>{shown}</Text>
        </Touchable>
        {value && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('email.responders.clear', { name: label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 2 },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { fontSize: 16 },
});
