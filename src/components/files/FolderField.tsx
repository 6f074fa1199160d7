import { useController, type FieldValues } from 'react-hook-form';

import { HOME, resolvePath } from '@/domain/remotePath';
import { t } from '@/i18n';

import { TextField, type TextFieldProps } from '../form/TextField';
import { IconButton } from '../IconButton';
import { pickFolder } from './pickFolder';

/** A folder's path, typed or picked. A picked one starts with "/", and reaches `onChangeText` too. */
export function FolderField<Values extends FieldValues, Clean>(
  props: TextFieldProps<Values, Clean>,
) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;

  async function browse() {
    const path = await pickFolder({ title: props.label, start: resolvePath(HOME, value) ?? HOME });
    if (path === undefined) return;
    onChange(path);
    props.onChangeText?.(path);
  }

  return (
    <TextField
      mono
      {...props}
      accessory={
        <IconButton
          variant="plain"
          icon="folder-open-outline"
          label={t('files.picker.browse')}
          onPress={browse}
        />
      }
    />
  );
}
