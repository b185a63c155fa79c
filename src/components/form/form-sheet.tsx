import { useRef, useState, type ReactNode } from 'react';

import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRunWhen } from '@/hooks/use-run-when';
import type { FormStatus } from '@/hooks/use-validated-form';
import { goBack } from '@/navigation/go-back';
import { describeError } from '@/i18n/describe-error';

import { Banner } from '../banner';
import { Button } from '../button';
import { ModalSheet, Sheet, type SheetProps } from '../sheet';
import { SheetBody } from '../sheet-body';

interface FormSheetProps extends Omit<SheetProps, 'onClose' | 'isFullHeight'> {
  form: FormStatus;
  submitLabel: string;
  /** A delete button below the fields. The sheet closes unless `run` resolves to `false`. */
  deletion?: { label: string; run(): Promise<unknown> };
  /** Runs after a save, in place of going back. */
  onSaved?(): void;
}

/** The root of a form route. It asks before dropping changes, and closes after a save. */
export function FormSheet(props: FormSheetProps): ReactNode {
  const { form, submitLabel, deletion, onSaved = goBack, children, ...sheetProps } = props;
  const leave = useDiscardGuard(form.isDirty && !form.isSaved);
  const [deletionError, setDeletionError] = useState<string | null>(null);
  // A second deletion would replace the toast with one whose Undo restores nothing.
  const isDeleting = useRef(false);
  useRunWhen(form.isSaved, onSaved);

  async function runDeletion(): Promise<void> {
    if (isDeleting.current) return;
    isDeleting.current = true;
    const result = await deletion?.run().catch((error: unknown) => {
      setDeletionError(describeError(error));
      return false;
    });
    if (result === false) isDeleting.current = false;
    else leave();
  }

  return (
    <Sheet {...sheetProps}>
      <SheetBody footer={<FormFooter form={form} submitLabel={submitLabel} />}>
        {children}
        {deletionError && <Banner tone="danger" message={deletionError} />}
        {deletion && (
          <Button variant="plainDanger" label={deletion.label} onPress={() => void runDeletion()} />
        )}
      </SheetBody>
    </Sheet>
  );
}

interface ModalFormSheetProps extends Omit<FormSheetProps, 'deletion'> {
  onClose(): void;
}

/** A form above another form or screen, without a route of its own. */
export function ModalFormSheet(props: ModalFormSheetProps): ReactNode {
  const { form, submitLabel, onClose, onSaved = onClose, children, ...sheetProps } = props;
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <ModalSheet
      {...sheetProps}
      isFinished={form.isSaved}
      onFinished={onSaved}
      onClose={() => void requestClose()}
    >
      <SheetBody footer={<FormFooter form={form} submitLabel={submitLabel} />}>
        {children}
      </SheetBody>
    </ModalSheet>
  );
}

export function FormFooter(props: Pick<FormSheetProps, 'form' | 'submitLabel'>): ReactNode {
  const { form, submitLabel } = props;
  return (
    <>
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <Button label={submitLabel} isBusy={form.isSaving} onPress={form.submit} />
    </>
  );
}
