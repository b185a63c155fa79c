import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PairAvatars } from '@/components/breeding/pair-avatars';
import { Chip, ChipGroup } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { EnclosureField } from '@/components/enclosure/enclosure-picker';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field-row';
import { FormSheet } from '@/components/form/form-sheet';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { StateSheet } from '@/components/sheet';
import { isViable } from '@/domain/breeding/egg-states';
import { loadHatchSubject, type HatchSubject } from '@/domain/breeding/hatching';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { describePair, getClutchWording } from '@/i18n/describe-clutch';

import { HatchlingFields } from './hatchling-fields';
import { useHatchForm } from './use-hatch-form';

/** The optional param `eggIds`, comma separated, selects the eggs. */
export function HatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, eggIds } = useLocalSearchParams<{ id: string; eggIds?: string }>();
  // A new query at midnight would discard the typed values.
  const [openedOn] = useState(useFormatters().today);

  function renderSubject(subject: HatchSubject): ReactNode {
    const wording = getClutchWording(subject.clutch);
    if (subject.clutch.eggs.some(isViable)) {
      return <HatchSheet subject={subject} eggIds={eggIds?.split(',')} />;
    }
    return (
      <StateSheet>
        <EmptyState
          icon="breeding"
          title={t(`breeding.${wording}.noneViableTitle`)}
          hint={t(`breeding.${wording}.noneViableHint`)}
        />
      </StateSheet>
    );
  }

  return (
    <QueryView query={useSnapshotQuery(loadHatchSubject, id, openedOn)} Frame={StateSheet}>
      {renderSubject}
    </QueryView>
  );
}

function HatchSheet({ subject, eggIds }: { subject: HatchSubject; eggIds?: string[] }): ReactNode {
  const { clutch } = subject;
  const { t } = useTranslation();
  const wording = getClutchWording(clutch);
  const form = useHatchForm(subject, eggIds);
  const { control } = form;
  const eggs = clutch.eggs.filter(isViable);
  const selectionFlags = useWatch({
    control,
    name: eggs.map((_, index) => `hatchlings.${index}.isSelected` as const),
  });
  const count = selectionFlags.filter(Boolean).length;

  function toggleEgg(index: number): void {
    form.setValue(`hatchlings.${index}.isSelected`, !selectionFlags[index], {
      shouldValidate: true,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(`breeding.${wording}.hatch`)}
      subtitle={describePair(clutch)}
      leading={<PairAvatars parents={clutch} ringColor="background" />}
      submitLabel={t(`breeding.${wording}.hatchCount`, { count })}
    >
      <RowGroup>
        {eggs.length > 1 && (
          <FieldRow label={t(`breeding.${wording}.eggs`)} isStacked>
            <ChipGroup>
              {eggs.map(({ id, label }, index) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={label}
                  accessibilityLabel={t(`breeding.${wording}.egg`, { label })}
                  isSelected={selectionFlags[index]}
                  onPress={() => toggleEgg(index)}
                />
              ))}
            </ChipGroup>
          </FieldRow>
        )}
        <DateField control={control} name="hatchDate" label={t(`breeding.${wording}.hatchDate`)} />
        <EnclosureField control={control} name="enclosureId" label={t('animals.form.enclosure')} />
      </RowGroup>
      {eggs.map(
        ({ id, label }, index) =>
          selectionFlags[index] && (
            <Section key={id} title={t(`breeding.${wording}.egg`, { label })}>
              <HatchlingFields
                control={control}
                clutch={clutch}
                index={index}
                hasSiblings={count > 1}
              />
            </Section>
          ),
      )}
      {form.paywall}
    </FormSheet>
  );
}
