import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import { loadEnclosureOverviews } from '@/domain/enclosures/enclosure-overview';
import { loadEnclosure } from '@/domain/enclosures/enclosure-queries';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useSettings } from '@/hooks/use-settings';

import { Button } from '../button';
import type { FieldProps } from '../form/field-row';
import { PickerRow } from '../form/picker-row';
import { PickerSheet } from '../picker-sheet';
import { describeOccupants, EnclosureIcon } from './enclosure-row';
import { NewEnclosureSheet } from './new-enclosure-sheet';

interface EnclosurePickerProps {
  title: string;
  /** Omit it when the animals being moved are in different enclosures. */
  selectedId?: string | null;
  onSelect(enclosureId: string | null): void;
  onClose(): void;
}

/** Chooses an enclosure, or creates one and chooses it. */
export function EnclosurePicker({
  title,
  selectedId,
  onSelect,
  onClose,
}: EnclosurePickerProps): ReactNode {
  const { t } = useTranslation();
  const { data: enclosures } = useRecordQuery(loadEnclosureOverviews, useSettings().tempUnit);
  const [isCreating, setIsCreating] = useState(false);
  const options = enclosures && [
    { value: null, label: t('animals.enclosure.none') },
    ...enclosures.map((enclosure) => ({
      value: enclosure.id,
      label: getEnclosureLabel(enclosure),
      caption: describeOccupants(enclosure),
      leading: <EnclosureIcon enclosure={enclosure} />,
    })),
  ];

  function selectEnclosure(enclosureId: string | null): void {
    onClose();
    onSelect(enclosureId);
  }

  return (
    <PickerSheet<string | null>
      title={title}
      options={options}
      selectedValues={selectedId === undefined ? [] : [selectedId]}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('animals.enclosure.new')}
          onPress={() => setIsCreating(true)}
        />
      }
      onSelect={selectEnclosure}
      onClose={onClose}
    >
      {isCreating && (
        <NewEnclosureSheet onCreate={selectEnclosure} onClose={() => setIsCreating(false)} />
      )}
    </PickerSheet>
  );
}

export function EnclosureField<Values extends FieldValues>(
  props: FieldProps<Values, string | null>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const enclosure = useRecordQuery(loadEnclosure, value ?? '').data ?? undefined;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerRow
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        value={enclosure && getEnclosureLabel(enclosure)}
        placeholder={t('common.form.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EnclosurePicker
          title={label}
          selectedId={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
