import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PairAvatars } from '@/components/breeding/pair-avatars';
import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { createOptionalTextSchema, pastDateSchema } from '@/components/form/field-schemas';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { recordSchemas } from '@/database/record-types';
import { createEvent, deleteEvent, updateEvent } from '@/domain/breeding/plan-actions';
import { loadEventSubject, type EventSubject } from '@/domain/breeding/plan-queries';
import { EVENT_KINDS, type EventKind } from '@/domain/breeding/plan-state';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { describePair } from '@/i18n/describe-clutch';
import { pickChangedFields } from '@/utils/changed-fields';

const eventFormSchema = z.object({
  kind: recordSchemas.breedingEvent.shape.kind,
  date: pastDateSchema,
  note: createOptionalTextSchema(recordSchemas.breedingEvent.shape.note),
});

/** What usually follows each kind of entry. */
const NEXT_KINDS: Record<EventKind, EventKind> = {
  introduced: 'lock',
  lock: 'separated',
  separated: 'introduced',
  ovulation: 'pre_lay_shed',
  pre_lay_shed: 'introduced',
};

/** Params: `id` to edit an entry of a pairing log, or `planId` for a new one. */
export function EventFormScreen(): ReactNode {
  const { id, planId } = useLocalSearchParams<{ id?: string; planId?: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadEventSubject, { id, planId })} Frame={StateSheet}>
      {(subject) => <EventForm {...subject} />}
    </QueryView>
  );
}

function EventForm({ plan, event }: EventSubject): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const { today } = useFormatters();

  async function saveEvent(values: z.output<typeof eventFormSchema>): Promise<void> {
    await write<unknown>(
      (writer) =>
        event
          ? updateEvent(writer, event.id, pickChangedFields(event, values))
          : createEvent(writer, { ...values, planId: plan.id }),
      { undoMessage: t('breeding.events.saved') },
    );
  }

  const form = useValidatedForm({
    schema: eventFormSchema,
    defaultValues: {
      kind: event?.kind ?? (plan.lastEventKind ? NEXT_KINDS[plan.lastEventKind] : 'introduced'),
      date: event?.date ?? today,
      note: event?.note ?? '',
    },
    save: saveEvent,
  });
  const { control } = form;
  const deletion = event && {
    label: t('breeding.events.delete'),
    run: () =>
      write((writer) => deleteEvent(writer, event.id), {
        undoMessage: t('breeding.events.deleted'),
      }),
  };

  return (
    <FormSheet
      form={form}
      title={t('breeding.events.title')}
      subtitle={describePair(plan)}
      leading={<PairAvatars parents={plan} ringColor="background" />}
      submitLabel={t('breeding.events.save')}
      deletion={deletion ?? undefined}
    >
      <RowGroup>
        <ChoiceField
          control={control}
          name="kind"
          label={t('breeding.events.kind')}
          options={EVENT_KINDS.map((value) => ({
            value,
            label: t(`breeding.events.kinds.${value}`),
          }))}
        />
        <DateField control={control} name="date" label={t('breeding.events.date')} />
        <TextField
          control={control}
          name="note"
          label={t('breeding.events.note')}
          placeholder={t('common.form.optional')}
          multiline
        />
      </RowGroup>
    </FormSheet>
  );
}
