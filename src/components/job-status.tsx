import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { BackgroundJob } from '@/hooks/use-background-job';

import { Banner } from './banner';
import { Button } from './button';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

interface JobStatusProps {
  job: BackgroundJob;
  /** The buttons that progress replaces. */
  children: ReactNode;
}

/** The content of an action bar: a running job's progress, or its failure above the buttons. */
export function JobStatus({ job, children }: JobStatusProps): ReactNode {
  const { t } = useTranslation();
  const { label, percent, errorMessage, cancel, dismissError } = job;

  if (label === null) {
    return (
      <>
        {errorMessage && (
          <Banner
            tone="danger"
            message={errorMessage}
            action={{ label: t('data.dismiss'), onPress: dismissError }}
          />
        )}
        {children}
      </>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="rowTitle" aria-live="polite">
          {label}
        </Text>
        <ProgressBar label={label} fraction={percent / 100} />
      </View>
      <Button variant="plain" label={t('common.actions.cancel')} onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
});
