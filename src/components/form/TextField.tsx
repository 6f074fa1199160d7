import { useController, type FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { Bound } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps<Values extends FieldValues, Clean> = Bound<Values, string, Clean> &
  Omit<TextBoxProps, 'value' | 'error' | 'ref'>;

/** With `enterKeyHint="next"`, the return key moves on to the next field. */
export function TextField<Values extends FieldValues, Clean>({
  control,
  name,
  onChangeText,
  ...box
}: TextFieldProps<Values, Clean>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      {...(box.enterKeyHint === 'next' && {
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      })}
      {...box}
      {...{ ref, value, onBlur }}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
