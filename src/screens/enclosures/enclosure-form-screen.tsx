import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/category-icon';
import { EnclosureFields, TargetFields } from '@/components/enclosure/enclosure-fields';
import { useEnclosureForm } from '@/components/enclosure/use-enclosure-form';
import { FormSheet } from '@/components/form/form-sheet';
import { QueryView } from '@/components/query-view';
import { StateSheet } from '@/components/sheet';
import type { Row } from '@/database/record-types';
import { loadEnclosure } from '@/domain/enclosures/enclosure-queries';
import { useSnapshotQuery } from '@/hooks/use-record-query';

export function NewEnclosureScreen(): ReactNode {
  return <EnclosureForm enclosure={null} />;
}

export function EditEnclosureScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadEnclosure, id)} Frame={StateSheet}>
      {(enclosure) => <EnclosureForm enclosure={enclosure} />}
    </QueryView>
  );
}

function EnclosureForm({ enclosure }: { enclosure: Row<'enclosure'> | null }): ReactNode {
  const { t } = useTranslation();
  const form = useEnclosureForm(enclosure);

  return (
    <FormSheet
      form={form}
      title={t(enclosure ? 'enclosures.form.editTitle' : 'animals.enclosure.new')}
      leading={<CategoryIcon category="environment" icon="enclosure" />}
      submitLabel={t('animals.enclosure.save')}
    >
      <EnclosureFields control={form.control} isNew={!enclosure} />
      <TargetFields control={form.control} />
    </FormSheet>
  );
}
