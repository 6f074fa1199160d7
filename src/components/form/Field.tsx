import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { Text } from '../Text';

/** Ties a field to the value of that type in a form. */
export interface Bound<Values extends FieldValues, Value, Clean> {
  control: Control<Values, unknown, Clean>;
  name: FieldPathByValue<Values, Value>;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" accessibilityLiveRegion="polite" variant="detail" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="detail" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export const useFieldStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  focused: {
    borderColor: palette.tones.accent.text,
    boxShadow: `0 0 0 3px ${palette.tones.accent.tint}`,
  },
  invalid: { borderColor: palette.tones.danger.text, boxShadow: 'none' },
}));
