import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { toFailure, type Failure, type FailureKind } from '@/domain/failure';
import { t } from '@/i18n';
import { toast } from '@/stores/toasts';

import { useIsMounted } from './useIsMounted';
import { useTask } from './useTask';

export interface Submission {
  submit: () => void;
  busy: boolean;
  failure: Failure | null;
  hasChanges: boolean;
  /** True during `onSaved`, before a render has cleared `hasChanges`. */
  justSaved: () => boolean;
}

interface Options<Typed extends FieldValues, Clean, Result> {
  schema: z.ZodType<Clean, Typed>;
  initial: NoInfer<Typed>;
  /** Throwing `cancelled` returns to the form without a message. */
  save: (values: Clean) => Promise<Result>;
  /** Where to say that it is done, and to leave. */
  onSaved?: (result: Result, values: Clean) => void;
  /** Failures that belong beside a field rather than above the button. */
  fieldFor?: Partial<Record<FailureKind, FieldPath<NoInfer<Typed>>>>;
}

/** Every form: checked by its schema, sent once however often it is tapped, and kept on failure. */
export function useAppForm<Typed extends FieldValues, Clean extends FieldValues, Result>(
  options: Options<Typed, Clean, Result>,
) {
  const { schema, initial, save, onSaved, fieldFor } = options;
  const isMounted = useIsMounted();
  const leaving = useRef(false);
  const { control, formState, getValues, handleSubmit, reset, setError, setValue, trigger } =
    useForm<Typed, unknown, Clean>({
      resolver: zodResolver(schema),
      defaultValues: initial as DefaultValues<Typed>,
    });

  async function send(values: Clean) {
    try {
      const sent = getValues();
      const result = await save(values);
      if (!isMounted()) return onSaved && toast.done(t('common.saved'));
      reset(sent, { keepValues: true });
      leaving.current = true;
      onSaved?.(result, values);
    } catch (error) {
      const { kind, message } = toFailure(error);
      const field = fieldFor?.[kind];
      if (!field || !isMounted()) throw error;
      setError(field, { message }, { shouldFocus: true });
    } finally {
      leaving.current = false;
    }
  }

  const { run, busy, failure } = useTask(() => handleSubmit(send)(), { showsFailure: true });
  const submission: Submission = {
    submit: run,
    busy,
    failure,
    hasChanges: formState.isDirty,
    justSaved: () => leaving.current,
  };
  return { ...submission, control, getValues, setError, setValue, trigger };
}
