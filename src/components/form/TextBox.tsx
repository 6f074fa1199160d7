import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { monospace } from '@/theme';

import { Input, VERBATIM_KEYBOARD_TYPE } from '../Input';
import { Text } from '../Text';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextBoxProps extends FieldProps, ComponentProps<typeof Input> {
  /** Fixed text around what is typed, such as a database prefix or "MB". */
  prefix?: string;
  suffix?: string;
  /** An icon button inside the box. */
  accessory?: ReactNode;
  /** For exact values such as paths and commands: a monospace font and no smart punctuation. */
  mono?: boolean;
}

export function TextBox({
  label,
  hint,
  error,
  prefix,
  suffix,
  accessory,
  mono,
  onBlur,
  ...input
}: TextBoxProps) {
  const { box, focused, invalid } = useFieldStyles();
  const [hasFocus, setHasFocus] = useState(false);
  const affix = (text?: string) =>
    !!text && (
      <Text color="muted" mono={mono} numberOfLines={1} style={styles.affix}>
        {text}
      </Text>
    );

  return (
    <Field {...{ label, hint, error }}>
      <View
        style={[box, hasFocus && focused, !!error && invalid, !!accessory && styles.withAccessory]}
      >
        {affix(prefix)}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardType={mono || input.secureTextEntry ? VERBATIM_KEYBOARD_TYPE : undefined}
          {...input}
          onFocus={() => setHasFocus(true)}
          onBlur={(event) => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            mono && styles.mono,
            input.style,
          ]}
        />
        {affix(suffix)}
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  withAccessory: { paddingRight: 2 },
  input: { paddingVertical: 13, paddingHorizontal: 0 },
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
  mono: { fontFamily: monospace },
  affix: { fontSize: 16, maxWidth: '55%' },
});
