import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CategoryIcon } from '@/components/category-icon';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { radius, spacing } from '@/constants/theme';
import type { FirstDueDay } from '@/domain/tasks/task-queries';
import type { Today } from '@/domain/today/today-query';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';
import { joinCaption } from '@/utils/text';

/** What Today shows when no task is due. */
export function AllDoneCard({ today: { doneCount, nextDueDay } }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasDoneTasks = doneCount > 0;
  const emptyHint = nextDueDay ? '' : t('tasks.today.clear.noTasksHint');
  const hint = hasDoneTasks ? t('tasks.today.clear.doneCount', { count: doneCount }) : emptyHint;

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.mark}>
          <Icon name={hasDoneTasks ? 'check' : 'today'} size={32} color="accent" />
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="title" align="center">
            {t(hasDoneTasks ? 'tasks.today.clear.doneTitle' : 'tasks.today.clear.emptyTitle')}
          </Text>
          {hint !== '' && (
            <Text color="textSecondary" align="center">
              {hint}
            </Text>
          )}
        </View>
        {!nextDueDay && (
          <Button
            variant="secondary"
            icon="add"
            label={t('tasks.add')}
            onPress={() => router.push('/tasks/new')}
          />
        )}
      </Card>
      {nextDueDay && <NextDueSection {...nextDueDay} />}
    </>
  );
}

function NextDueSection({ day, taskCount }: FirstDueDay): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatWeekdayDate } = useFormatters();
  return (
    <Section title={t('tasks.today.clear.next')}>
      <RowGroup>
        <ListRow
          leading={<CategoryIcon category="note" icon="schedule" size={42} />}
          title={formatRelativeDay(day)}
          subtitle={joinCaption(
            t('tasks.today.taskCount', { count: taskCount }),
            formatWeekdayDate(day),
          )}
          onPress={() => router.navigate({ pathname: '/schedule', params: { day } })}
        />
      </RowGroup>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  mark: { padding: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.accentSurface },
  texts: { maxWidth: '100%', gap: spacing.xs },
}));
