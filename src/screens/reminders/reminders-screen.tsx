import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { CategoryIcon } from '@/components/category-icon';
import { FieldRow } from '@/components/form/field-row';
import { useFieldAlignment } from '@/components/form/use-field-alignment';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import type { ReminderStatus } from '@/state/reminders';
import { showErrorToast } from '@/state/toast';
import { toCalendarDate } from '@/utils/calendar-date';
import { joinCaption } from '@/utils/text';

import { useReminders } from './use-reminders';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices().controls;
  const { rowStyle } = useFieldAlignment();
  const { isOn, time, timeLabel, status, turnOn, turnOff, setTime } = useReminders();

  return (
    <>
      <ScreenHeader title={t('tasks.reminders.title')} />
      <ScrollScreen>
        <RowGroup>
          <SwitchRow
            title={t('tasks.reminders.daily')}
            subtitle={t('tasks.reminders.dailyHint')}
            isOn={isOn}
            onChange={(isNowOn) => (isNowOn ? void turnOn().catch(showErrorToast) : turnOff())}
          />
          {isOn && (
            <FieldRow label={t('tasks.reminders.time')}>
              <View style={rowStyle}>
                <DatePicker
                  mode="time"
                  label={t('tasks.reminders.time')}
                  value={time}
                  displayValue={timeLabel}
                  onChange={setTime}
                />
              </View>
            </FieldRow>
          )}
        </RowGroup>
        <Text variant="caption" color="textSecondary" style={{ paddingHorizontal: spacing.xs }}>
          {t('tasks.reminders.footer')}
        </Text>
        <StatusView status={status} />
      </ScrollScreen>
    </>
  );
}

function StatusView({ status }: { status: ReminderStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const { notifications } = useServices();

  if (status.kind === 'denied') {
    const action = {
      label: t('tasks.reminders.openSettings'),
      onPress: () => void notifications.openSystemSettings().catch(showErrorToast),
    };
    return <Banner tone="warning" message={t('tasks.reminders.denied')} action={action} />;
  }
  if (status.kind === 'failed') {
    return <Banner tone="danger" message={t('tasks.reminders.failed')} />;
  }
  if (status.kind !== 'scheduled') return null;
  if (!status.next) return <Banner message={t('tasks.reminders.noneNext')} />;

  const { date, title, body } = status.next;
  return (
    <Section
      title={t('tasks.reminders.next')}
      detail={joinCaption(formatDay(toCalendarDate(date)), formatTime(date.toISOString()))}
    >
      <RowGroup>
        <ListRow
          leading={<CategoryIcon category="environment" icon="reminder" />}
          title={title}
          subtitle={body}
        />
      </RowGroup>
    </Section>
  );
}
