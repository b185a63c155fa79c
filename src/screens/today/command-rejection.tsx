import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { dismissRejectedCommand, loadRejectedCommands } from '@/extensions/receipts';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useWrite } from '@/hooks/use-write';
import { showErrorToast } from '@/state/toast';

/** An entry from the watch or Siri that was not saved. It stays until the keeper has seen it. */
export function CommandRejection(): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const write = useWrite();
  const { data: rejections = [] } = useRecordQuery(loadRejectedCommands);
  const [rejection] = rejections;
  if (!rejection) return null;

  const { commandId, type, createdAt, rejectionReason: reason } = rejection;
  const subject = t(`extensions.rejection.subjects.${type}`);
  const message = createdAt
    ? t('extensions.rejection.dated', { subject, time: formatDayAndTime(createdAt), reason })
    : t('extensions.rejection.undated', { subject, reason });
  const count = rejections.length - 1;

  return (
    <Banner
      tone="warning"
      message={message}
      action={{
        label:
          count > 0 ? t('extensions.rejection.next', { count }) : t('extensions.rejection.dismiss'),
        onPress: () =>
          void write((writer) => dismissRejectedCommand(writer, commandId)).catch(showErrorToast),
      }}
    />
  );
}
