import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CategoryIcon } from '@/components/category-icon';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { TaskCaption } from '@/components/task/task-caption';
import type { RackGroup } from '@/domain/today/rack-groups';
import { useFormatters } from '@/hooks/use-formatters';
import { useTaskActions } from '@/hooks/use-task-actions';
import { describeLateness, describeTask } from '@/i18n/describe-task';
import { showErrorToast } from '@/state/toast';
import { joinCaption } from '@/utils/text';

import { SnoozeSwipe } from './snooze-swipe';
import { TaskTick } from './task-tick';
import { useTaskCompletion } from './use-task-completion';

interface RackTaskRowProps {
  group: RackGroup;
  isExpanded: boolean;
  onToggle(): void;
}

/** One tick or swipe for the same task in several slots of a rack. A press lists them. */
export function RackTaskRow({
  group: { tasks },
  isExpanded,
  onToggle,
}: RackTaskRowProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const offsetX = useSharedValue(0);
  const [earliestTask] = tasks;
  const { title, detail } = describeTask({
    ...earliestTask,
    animalName: null,
    enclosureName: null,
  });
  const caption = joinCaption(detail, t('tasks.today.taskCount', { count: tasks.length }));
  const label = joinCaption(title, caption);
  const completion = useTaskCompletion(tasks, t('tasks.toasts.completed', { title: label }));
  const { snooze } = useTaskActions(tasks, label);

  return (
    <SnoozeSwipe offsetX={offsetX} onSnooze={snooze}>
      <ListRow
        aria-expanded={isExpanded}
        leading={<CategoryIcon category="environment" icon="rack" size={42} />}
        title={title}
        titleColor={completion.isTicked ? 'textSecondary' : 'text'}
        subtitle={
          <TaskCaption lateness={describeLateness(earliestTask.dueOn, today)} caption={caption} />
        }
        indicator={
          <View style={isExpanded && styles.flipped}>
            <Icon name="expand" size={18} color="textSecondary" />
          </View>
        }
        control={<TaskTick title={label} {...completion} />}
        accessibilityActions={[{ name: 'snooze', label: t('tasks.actions.snoozeDay') }]}
        onAccessibilityAction={() => void snooze().catch(showErrorToast)}
        onPress={() => {
          if (offsetX.get() === 0) onToggle();
        }}
      />
    </SnoozeSwipe>
  );
}

const styles = StyleSheet.create({ flipped: { transform: [{ rotate: '180deg' }] } });
