import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { RuleError } from '@/domain/rule-error';
import { describeError } from '@/i18n/describe-error';
import { describeIssue } from '@/i18n/describe-issue';

import { useFormatters } from './use-formatters';

export interface ValidatedFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** Resolve to `false` to keep the form open with no message, as after a declined question. */
  save(values: Output): Promise<unknown>;
}

export interface FormStatus {
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  /** Why the last submission failed. */
  errorMessage: string | null;
  submit(): void;
}

export type ValidatedForm<Input extends FieldValues, Output> = FormStatus &
  Pick<UseFormReturn<Input, unknown, Output>, 'control' | 'getValues' | 'setValue'> & {
    /** Starts again from `values`, for a form that saves one record after another. */
    reset(values: Input): void;
  };

/** A form that saves at most once, and keeps its values when saving fails. */
export function useValidatedForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  save,
}: ValidatedFormOptions<Input, Output>): ValidatedForm<Input, Output> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { control, getValues, setValue, setError, reset, handleSubmit } = useForm<
    Input,
    unknown,
    Output
  >({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, formatters) }),
  });
  const { isDirty, errors } = useFormState({ control });
  const [phase, setPhase] = useState<'editing' | 'saving' | 'saved'>('editing');
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  // State changes too late to stop the second press of a double tap.
  const isLocked = useRef(false);

  function showSaveError(error: unknown): false {
    if (error instanceof RuleError && error.fieldName && error.fieldName in getValues()) {
      setError(error.fieldName as Path<Input>, { message: describeError(error) });
    } else {
      setSaveErrorMessage(describeError(error));
    }
    return false;
  }

  async function saveOnce(values: Output): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setPhase('saving');
    setSaveErrorMessage(null);
    const isSaved = (await save(values).catch(showSaveError)) !== false;
    isLocked.current = isSaved;
    setPhase(isSaved ? 'saved' : 'editing');
  }

  function resetForm(values: Input): void {
    reset(values, { keepFieldsRef: true });
    isLocked.current = false;
    setPhase('editing');
    setSaveErrorMessage(null);
  }

  return {
    control,
    getValues,
    setValue,
    reset: resetForm,
    isDirty,
    isSaving: phase === 'saving',
    isSaved: phase === 'saved',
    errorMessage: Object.keys(errors).length > 0 ? t('common.form.checkFields') : saveErrorMessage,
    submit: () => void handleSubmit(saveOnce)(),
  };
}
