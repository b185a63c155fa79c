import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/action-bar';
import { useAnimalOptions } from '@/components/animal/animal-picker';
import { NoAnimalsState } from '@/components/animal/no-animals-state';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ChoiceField } from '@/components/form/choice-field';
import { PickerRow } from '@/components/form/picker-row';
import type { PickerOption } from '@/components/option-list';
import { PickerSheet } from '@/components/picker-sheet';
import { RowGroup } from '@/components/row-group';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import { loadEnclosures } from '@/domain/enclosures/enclosure-queries';
import { useRecordQuery } from '@/hooks/use-record-query';
import { toggleItem } from '@/utils/toggle-item';

import { SUBJECT_KINDS, type TaskFieldProps } from './task-form-schema';

/** What a new task is for: any number of animals or enclosures, or nothing in particular. */
export function SubjectFields({ control }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const [kind, type, mode] = useWatch({ control, name: ['subject.kind', 'type', 'repeat.mode'] });
  const animalOptions = useAnimalOptions();
  const enclosureOptions = useRecordQuery(loadEnclosures).data?.map((enclosure) => ({
    value: enclosure.id,
    label: getEnclosureLabel(enclosure),
  }));
  if (kind === 'clutch') return null;

  return (
    <RowGroup>
      <ChoiceField
        control={control}
        name="subject.kind"
        label={t('tasks.form.subject')}
        options={SUBJECT_KINDS.map((value) => ({
          value,
          label: t(`tasks.form.subjects.${value}`),
        }))}
      />
      {kind === 'animal' && (
        <SubjectPicker
          control={control}
          kind={kind}
          options={animalOptions}
          hint={type === 'feed' && mode !== 'never' ? t('tasks.form.replacesSchedule') : undefined}
          emptyState={<NoAnimalsState />}
        />
      )}
      {kind === 'enclosure' && (
        <SubjectPicker
          control={control}
          kind={kind}
          options={enclosureOptions}
          emptyState={
            <EmptyState
              icon="enclosure"
              title={t('tasks.form.noEnclosuresTitle')}
              hint={t('tasks.form.noEnclosuresHint')}
            />
          }
        />
      )}
    </RowGroup>
  );
}

interface SubjectPickerProps extends TaskFieldProps {
  kind: 'animal' | 'enclosure';
  options: PickerOption<string>[] | undefined;
  hint?: string;
  emptyState: ReactNode;
}

function SubjectPicker(props: SubjectPickerProps): ReactNode {
  const { control, kind, options, hint, emptyState } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value: ids, onChange },
    fieldState,
  } = useController({ control, name: `subject.${kind}` });
  const label = t(`tasks.form.subjects.${kind}`);
  const valueLabel =
    ids.length > 1
      ? t('tasks.form.selectedCount', { count: ids.length })
      : options?.find((option) => option.value === ids[0])?.label;

  /** After a search for "Rack A", one press selects or clears that rack and nothing else. */
  function renderFooter(matchingIds: string[]): ReactNode {
    if (!options?.length) return null;
    const selectedIds = new Set(ids);
    const addedIds = matchingIds.filter((id) => !selectedIds.has(id));
    const matches = new Set(matchingIds);
    const otherIds = ids.filter((id) => !matches.has(id));
    const selectLabel =
      matchingIds.length < options.length
        ? t('tasks.form.selectMatches', { count: addedIds.length })
        : t('tasks.form.selectAll');

    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={addedIds.length > 0 ? selectLabel : t('tasks.form.selectNone')}
          onPress={() => onChange(addedIds.length > 0 ? [...ids, ...addedIds] : otherIds)}
        />
        <Button
          label={t('common.actions.done')}
          style={{ flexGrow: 1 }}
          onPress={() => setIsOpen(false)}
        />
      </ButtonRow>
    );
  }

  return (
    <>
      <PickerRow
        label={label}
        value={valueLabel}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          selectedValues={ids}
          isMultiple
          emptyState={emptyState}
          footer={renderFooter}
          onSelect={(id) => onChange(toggleItem(ids, id))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
