import { z } from 'zod';

import { FolderField } from '@/components/files/FolderField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { fileName, typedPath } from '@/domain/file';
import { useAppForm } from '@/hooks/useAppForm';
import { says, t } from '@/i18n';
import { ask } from '@/stores/overlays';

interface Question {
  title: string;
  subtitle: string;
  submitLabel: string;
  /** Where the job starts from. */
  folder: string;
  asksFolder?: boolean;
  folderHint?: string;
  /** Asks for a name too. */
  name?: { label: string; initial: string; rule?: z.ZodType<string, string> };
  save(place: { folder: string; name: string }): Promise<unknown>;
}

/** Asks for a name, a folder or both, and runs the job. True once that has succeeded. */
export const askPlace = (question: Question) =>
  ask<true>((answer) => <PlaceSheet {...question} answer={answer} />);

function PlaceSheet(props: Question & { answer: (done?: true) => void }) {
  const { title, subtitle, submitLabel, folder, asksFolder, name, save, answer } = props;
  const destination = typedPath(folder).refine(
    (path) => name !== undefined || path !== folder,
    says('files.sameFolder'),
  );
  const form = useAppForm({
    schema: z.object({
      folder: asksFolder ? destination : z.string(),
      name: name ? (name.rule ?? fileName) : z.string(),
    }),
    initial: { folder, name: name?.initial ?? '' },
    save,
    fieldFor: name && { alreadyExists: 'name', cannotReplace: 'name' },
    onSaved: () => answer(true),
  });
  const field = {
    control: form.control,
    enterKeyHint: 'done',
    onSubmitEditing: form.submit,
  } as const;

  return (
    <FormSheet {...{ title, subtitle, submitLabel, form }} onClose={() => answer()}>
      {name && <TextField {...field} mono name="name" label={name.label} autoFocus={!asksFolder} />}
      {asksFolder && (
        <FolderField
          {...field}
          name="folder"
          label={t('files.destination')}
          hint={props.folderHint}
        />
      )}
    </FormSheet>
  );
}
