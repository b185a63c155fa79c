import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/category-icon';
import { KindField, TargetFields } from '@/components/enclosure/enclosure-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { NumberField, TextField } from '@/components/form/text-field';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import type { Row } from '@/database/record-types';
import { loadRack } from '@/domain/enclosures/enclosure-overview';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useSettings } from '@/hooks/use-settings';

import { useRackForm } from './use-rack-form';

/** With the param `rackName`, it adds slots to that rack. */
export function RackFormScreen(): ReactNode {
  const { rackName } = useLocalSearchParams<{ rackName?: string }>();
  return rackName ? <ExistingRackForm rackName={rackName} /> : <RackForm lastSlot={null} />;
}

function ExistingRackForm({ rackName }: { rackName: string }): ReactNode {
  const query = useSnapshotQuery(loadRack, useSettings().tempUnit, rackName);
  return (
    <QueryView query={query} Frame={StateSheet}>
      {(slots) => <RackForm lastSlot={slots.at(-1) ?? null} />}
    </QueryView>
  );
}

function RackForm({ lastSlot }: { lastSlot: Row<'enclosure'> | null }): ReactNode {
  const { t } = useTranslation();
  const form = useRackForm(lastSlot);
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t(lastSlot ? 'enclosures.rack.extend' : 'enclosures.rack.newTitle')}
      subtitle={lastSlot?.rackName ?? undefined}
      leading={<CategoryIcon category="environment" icon="rack" />}
      submitLabel={t('enclosures.rack.save')}
    >
      <RowGroup>
        {!lastSlot && (
          <TextField
            control={control}
            name="rackName"
            label={t('enclosures.rack.name')}
            placeholder={t('enclosures.rack.namePlaceholder')}
            autoFocus
          />
        )}
        <NumberField
          control={control}
          name="slotCount"
          kind="integer"
          label={t('enclosures.rack.slotCount')}
          placeholder={t('enclosures.rack.slotCountPlaceholder')}
          autoFocus={lastSlot !== null}
        />
        <TextField
          control={control}
          name="slotPrefix"
          label={t('enclosures.rack.slotPrefix')}
          hint={t('enclosures.rack.slotPrefixHint')}
        />
        <KindField control={control} />
      </RowGroup>
      <TargetFields control={control} />
    </FormSheet>
  );
}
