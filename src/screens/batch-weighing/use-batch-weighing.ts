import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { WeighingAnimal } from '@/domain/care/batch-weighing';
import { logWeight } from '@/domain/care/weight-actions';
import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatters } from '@/hooks/use-formatters';
import { useRunWhen } from '@/hooks/use-run-when';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { describeError } from '@/i18n/describe-error';

import { useWeightCheck } from '../care/use-weight-check';
import {
  createWeightSchema,
  toWeightValues,
  type WeightReading,
  type WeightValues,
} from '../care/weight-values';

/** One animal that the keeper has passed. */
export interface WeighingStep {
  animal: WeighingAnimal;
  /** `null` when it was skipped. */
  saved: (WeightReading & { undo(): Promise<void> }) | null;
}

export interface BatchWeighingModel {
  steps: WeighingStep[];
  /** `undefined` after the last animal. */
  animal: WeighingAnimal | undefined;
  form: ValidatedForm<{ weight: WeightValues }, { weight: WeightReading }>;
  hasInput: boolean;
  skipAnimal(): void;
  /** Returns to the previous animal, and takes back its weight for correction. */
  undoStep(): void;
}

/** Each weight is saved as it is entered, so leaving early loses none. */
export function useBatchWeighing(animals: WeighingAnimal[]): BatchWeighingModel {
  const formatters = useFormatters();
  const { store } = useAccount();
  const checkWeight = useWeightCheck();
  const [steps, setSteps] = useState<WeighingStep[]>([]);
  const [undoErrorMessage, setUndoErrorMessage] = useState<string | null>(null);
  const animal = animals[steps.length];

  async function saveWeight({ weight }: { weight: WeightReading }): Promise<boolean> {
    if (!animal || !(await checkWeight(weight.grams, weight.unit, animal.lastWeight))) return false;
    const { undo } = await store.write((writer) =>
      logWeight(writer, { ...weight, animalId: animal.id, date: writer.now.toISOString() }),
    );
    void impactAsync(ImpactFeedbackStyle.Light);
    setSteps([...steps, { animal, saved: { ...weight, undo } }]);
    return true;
  }

  const form = useValidatedForm({
    schema: z.object({ weight: createWeightSchema(formatters) }),
    defaultValues: { weight: toWeightValues(null, formatters.weightUnit, formatters) },
    save: saveWeight,
  });

  function resetWeight(grams: number | null = null): void {
    setUndoErrorMessage(null);
    form.reset({ weight: toWeightValues(grams, form.getValues('weight').unit, formatters) });
  }

  function skipAnimal(): void {
    if (!animal || form.isSaving) return;
    setSteps([...steps, { animal, saved: null }]);
    resetWeight();
  }

  async function undoStep(): Promise<void> {
    const saved = steps.at(-1)?.saved;
    await saved?.undo();
    setSteps(steps.slice(0, -1));
    resetWeight(saved?.grams);
  }

  // One form serves every animal, so that its input stays focused and the keyboard open.
  useRunWhen(form.isSaved, resetWeight);
  const hasInput = useWatch({ control: form.control, name: 'weight' }).text !== '';
  useDiscardGuard(hasInput);

  return {
    steps,
    animal,
    hasInput,
    form: { ...form, errorMessage: form.errorMessage ?? undoErrorMessage },
    skipAnimal,
    undoStep: () => void undoStep().catch((error) => setUndoErrorMessage(describeError(error))),
  };
}
