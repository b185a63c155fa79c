import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { AnimalAvatar } from '@/components/animal/animal-photo';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { CategoryIcon } from '@/components/category-icon';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { describeAnimal } from '@/domain/animals/animal-caption';
import type { WeighingAnimal } from '@/domain/care/batch-weighing';
import { useFormatters } from '@/hooks/use-formatters';
import { goBack } from '@/navigation/go-back';
import { joinCaption } from '@/utils/text';

import { WeightField } from '../care/weight-field';
import { useBatchWeighing, type BatchWeighingModel } from './use-batch-weighing';

export function WeighingSteps({ animals }: { animals: WeighingAnimal[] }): ReactNode {
  const { t } = useTranslation();
  const model = useBatchWeighing(animals);
  const { steps, animal, form } = model;

  const weighedCount = steps.filter((step) => step.saved).length;
  const skippedCount = steps.length - weighedCount;
  const progress = t('care.batchWeighing.progress', {
    position: steps.length + 1,
    total: animals.length,
  });

  if (!animal) {
    return (
      <Sheet title={t('care.batchWeighing.title')} leading={<CategoryIcon category="weight" />}>
        <SheetBody footer={<Button label={t('common.actions.done')} onPress={goBack} />}>
          <EmptyState
            icon="checkCircle"
            title={t('care.batchWeighing.finished')}
            hint={joinCaption(
              t('care.batchWeighing.weighedCount', { count: weighedCount }),
              skippedCount > 0 && t('care.batchWeighing.skippedCount', { count: skippedCount }),
            )}
          />
          <PreviousStep model={model} />
        </SheetBody>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={animal.name}
      subtitle={joinCaption(progress, describeAnimal(animal))}
      leading={<AnimalAvatar animal={animal} />}
    >
      <SheetBody
        footer={<StepButtons model={model} isLast={steps.length === animals.length - 1} />}
      >
        <ProgressBar label={progress} fraction={steps.length / animals.length} />
        <WeightField control={form.control} name="weight" previous={animal.lastWeight} autoFocus />
        <PreviousStep model={model} />
      </SheetBody>
    </Sheet>
  );
}

function StepButtons({ model, isLast }: { model: BatchWeighingModel; isLast: boolean }): ReactNode {
  const { form, hasInput, skipAnimal } = model;
  const { t } = useTranslation();

  return (
    <>
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('care.batchWeighing.skip')}
          style={styles.skip}
          onPress={skipAnimal}
        />
        <Button
          label={t(isLast ? 'care.batchWeighing.saveLast' : 'care.batchWeighing.saveNext')}
          isDisabled={!hasInput}
          isBusy={form.isSaving}
          style={styles.save}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
}

/** In place of a toast, which the sheet and the keyboard would cover. */
function PreviousStep({ model }: { model: BatchWeighingModel }): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const step = model.steps.at(-1);
  if (!step) return null;
  const { animal, saved } = step;

  return (
    <RowGroup>
      <ListRow
        leading={<AnimalAvatar animal={animal} size={34} />}
        title={animal.name}
        subtitle={
          saved
            ? t('care.batchWeighing.saved', { weight: formatWeight(saved.grams, saved.unit) })
            : t('care.batchWeighing.skipped')
        }
        control={
          <Button
            variant="plain"
            isCompact
            label={t('common.actions.undo')}
            onPress={model.undoStep}
          />
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ skip: { flexGrow: 1 }, save: { flexGrow: 4 } });
