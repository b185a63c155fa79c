import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldPathByValue, FieldPathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { recordSchemas } from '@/database/record-types';
import type { Targets } from '@/domain/enclosures/climate';
import { loadRackNames } from '@/domain/enclosures/enclosure-queries';
import { useRecordQuery } from '@/hooks/use-record-query';

import { ChoiceField } from '../form/choice-field';
import type { FieldProps } from '../form/field-row';
import { NumberField, TextField } from '../form/text-field';
import { RowGroup } from '../row-group';
import { Section } from '../section';
import type { SetupValues } from './enclosure-form-values';
import { TemperatureField } from './temperature-field';
import type { EnclosureForm } from './use-enclosure-form';

interface EnclosureFieldsProps {
  control: EnclosureForm['control'];
  isNew: boolean;
}

/** Name, rack and kind. */
export function EnclosureFields({ control, isNew }: EnclosureFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { data: rackNames } = useRecordQuery(loadRackNames);

  return (
    <RowGroup>
      <TextField
        control={control}
        name="name"
        label={t('animals.enclosure.name')}
        placeholder={t('animals.enclosure.namePlaceholder')}
        autoFocus={isNew}
      />
      <TextField
        control={control}
        name="rackName"
        label={t('animals.enclosure.rack')}
        placeholder={t('common.form.optional')}
        suggestions={rackNames}
      />
      <KindField control={control} />
    </RowGroup>
  );
}

// TypeScript cannot resolve the paths of a generic type. `SetupValues` guarantees those below.
interface SetupFieldProps<Values extends Partial<SetupValues>> {
  control: Control<Values, unknown, unknown>;
}

export function KindField<Values extends SetupValues>(props: SetupFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceField
      control={props.control}
      name={'kind' as FieldPath<Values>}
      label={t('animals.enclosure.kind')}
      options={recordSchemas.enclosure.shape.kind.options.map((kind) => ({
        value: kind as FieldPathValue<Values, FieldPath<Values>>,
        label: t(`animals.enclosure.kinds.${kind}`),
      }))}
    />
  );
}

export function TargetFields<Values extends Pick<SetupValues, 'targets'>>({
  control,
  hint,
}: SetupFieldProps<Values> & { hint?: string }): ReactNode {
  const { t } = useTranslation();
  const percentSymbol = t('enclosures.climate.percentSymbol');

  function getProps(name: keyof Targets): FieldProps<Values, string> & { placeholder: string } {
    return {
      control,
      name: `targets.${name}` as FieldPathByValue<Values, string>,
      label: t(`enclosures.form.${name}`),
      placeholder: t('common.form.optional'),
    };
  }

  return (
    <Section title={t('enclosures.form.targets')} footer={hint ?? t('enclosures.form.targetsHint')}>
      <RowGroup>
        <TemperatureField {...getProps('targetTempMinC')} />
        <TemperatureField {...getProps('targetTempMaxC')} />
        <NumberField {...getProps('targetHumMin')} unit={percentSymbol} />
        <NumberField {...getProps('targetHumMax')} unit={percentSymbol} />
      </RowGroup>
    </Section>
  );
}
