import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FormFooter } from '@/components/form/form-sheet';
import { buildFeedings } from '@/domain/care/batch-feeding';
import { useFormatters } from '@/hooks/use-formatters';

import type { BatchFeedingModel } from './use-batch-feeding';

export function BatchFooter({ model }: { model: BatchFeedingModel }): ReactNode {
  const { animals, entries$, form } = model;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const feedings = useValue(() => buildFeedings(animals, entries$.get()));
  if (feedings.length === 0) {
    return <Button label={t('care.batchFeeding.allSkipped')} isDisabled onPress={form.submit} />;
  }

  const counts = (['eaten', 'refused'] as const).flatMap((result) => {
    const count = feedings.filter((feeding) => feeding.accepted === result).length;
    return count > 0 ? t(`care.batchFeeding.counts.${result}`, { value: formatNumber(count) }) : [];
  });
  return (
    <FormFooter
      form={form}
      submitLabel={t('care.batchFeeding.save', { counts: counts.join(', ') })}
    />
  );
}
