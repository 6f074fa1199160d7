import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { generatePassword } from '@/domain/generatePassword';
import { t } from '@/i18n';
import { randomBytes } from '@/platform/random';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { copyText } from '../copyText';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props {
  /** Adds Generate and Copy, for a password that is being chosen. */
  isNew?: boolean;
  onGenerated?: (password: string) => void;
}

export function PasswordField<Values extends FieldValues, Clean>({
  isNew,
  onGenerated,
  ...props
}: TextFieldProps<Values, Clean> & Props) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const [revealed, setRevealed] = useState(false);

  function generate() {
    const password = generatePassword(randomBytes);
    onChange(password);
    onGenerated?.(password);
    setRevealed(true);
  }

  return (
    <View style={{ gap: 10 }}>
      <TextField
        {...props}
        secureTextEntry={!revealed}
        mono={revealed}
        accessory={
          <IconButton
            variant="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.password.hide' : 'common.password.show', {
              name: props.label,
            })}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {isNew && (
        <ButtonRow>
          <Button
            variant="tinted"
            icon="sparkles-outline"
            label={t('common.password.generate')}
            onPress={generate}
          />
          <Button
            variant="tinted"
            icon="copy-outline"
            label={t('common.password.copy')}
            disabled={value === ''}
            onPress={() => copyText(value)}
          />
        </ButtonRow>
      )}
    </View>
  );
}
