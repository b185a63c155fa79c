import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AnimalField } from '@/components/animal/animal-picker';
import { CategoryIcon } from '@/components/category-icon';
import { FieldMessage } from '@/components/form/field-row';
import { FormSheet } from '@/components/form/form-sheet';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { recordSchemas, type Row } from '@/database/record-types';
import { loadAnimal } from '@/domain/animals/animal-queries';
import { setParents } from '@/domain/lineage/parent-actions';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { pickChangedFields } from '@/utils/changed-fields';

import { RelationshipBanner } from './relationship-banner';

const parentsSchema = recordSchemas.animal.pick({ sireId: true, damId: true });

export function ParentsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadAnimal, id)} Frame={StateSheet}>
      {(animal) => <ParentsSheet animal={animal} />}
    </QueryView>
  );
}

function ParentsSheet({ animal }: { animal: Row<'animal'> }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useValidatedForm({
    schema: parentsSchema,
    defaultValues: { sireId: animal.sireId, damId: animal.damId },
    save: (parents) =>
      write((writer) => setParents(writer, animal.id, pickChangedFields(animal, parents)), {
        undoMessage: t('lineage.parents.saved', { name: animal.name }),
      }),
  });
  const { control } = form;
  const [sireId, damId] = useWatch({ control, name: ['sireId', 'damId'] });

  return (
    <FormSheet
      form={form}
      title={t('lineage.parents.title')}
      subtitle={animal.name}
      leading={<CategoryIcon category="breeding" icon="pedigree" />}
      submitLabel={t('lineage.parents.save')}
    >
      <RowGroup>
        <AnimalField
          control={control}
          name="sireId"
          label={t('lineage.sire')}
          noneLabel={t('lineage.unknown')}
          isEligible={({ id, sex }) => id !== animal.id && sex !== 'female'}
        />
        <AnimalField
          control={control}
          name="damId"
          label={t('lineage.dam')}
          noneLabel={t('lineage.unknown')}
          isEligible={({ id, sex }) => id !== animal.id && sex !== 'male'}
        />
      </RowGroup>
      <RelationshipBanner maleId={sireId} femaleId={damId} />
      <FieldMessage hint={t('lineage.parents.hint')} />
    </FormSheet>
  );
}
