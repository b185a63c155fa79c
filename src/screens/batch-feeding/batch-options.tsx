import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { MenuChip } from '@/components/chip';
import { DayPicker } from '@/components/form/date-field';
import { FieldMessage } from '@/components/form/field-row';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { toCalendarDate } from '@/utils/calendar-date';
import { joinCaption } from '@/utils/text';

import { describeScope } from '../care/describe-scope';
import type { BatchFeedingModel } from './use-batch-feeding';

/** Which animals the batch covers, its date, and the notice of a resumed one. */
export function BatchOptions({ model }: { model: BatchFeedingModel }): ReactNode {
  const { scope, scopeOptions, setScope, form } = model;
  const { t } = useTranslation();
  const { today, formatNumber } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name: 'day' });
  const scopeLabel = describeScope(scope);

  return (
    <>
      <View style={styles.row}>
        <MenuChip
          label={scopeLabel}
          accessibilityLabel={t('care.batchFeeding.scope', { scope: scopeLabel })}
          items={scopeOptions.map((option) => ({
            label: joinCaption(describeScope(option.scope), formatNumber(option.animalCount)),
            isSelected: describeScope(option.scope) === scopeLabel,
            onPress: () => setScope(option.scope),
          }))}
        />
        <DayPicker
          label={t('care.form.date')}
          value={field.value ?? today}
          onChange={(day) => field.onChange(day === today ? null : day)}
        />
      </View>
      <FieldMessage error={fieldState.error?.message} />
      <ResumeBanner model={model} />
    </>
  );
}

function ResumeBanner({ model }: { model: BatchFeedingModel }): ReactNode {
  const { resumedDraft: draft, scope, setScope, discardEntries } = model;
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  if (!draft) return null;

  const values = {
    scope: describeScope(draft.scope),
    day: formatDay(toCalendarDate(draft.changedAt)),
    time: formatTime(draft.changedAt),
  };
  const isShown = JSON.stringify(draft.scope) === JSON.stringify(scope);
  return (
    <Banner
      icon="history"
      message={t(isShown ? 'care.batchFeeding.resumed' : 'care.batchFeeding.unfinished', values)}
      action={
        isShown
          ? { label: t('care.batchFeeding.startOver'), onPress: discardEntries }
          : { label: t('care.batchFeeding.resume'), onPress: () => setScope(draft.scope) }
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
