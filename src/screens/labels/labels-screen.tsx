import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { JobStatus } from '@/components/job-status';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { loadLabelAnimals, type LabelAnimal } from '@/domain/labels/label-animals';
import { LABEL_SIZES } from '@/domain/labels/label-sheet';
import { useRecordQuery } from '@/hooks/use-record-query';
import { goBack } from '@/navigation/go-back';
import { preferences$ } from '@/state/preferences';

import { useCareParams } from '../care/care-params';
import { FirstLabelRow } from './first-label-row';
import { LabelPreview } from './label-preview';
import { SheetSummary } from './sheet-summary';
import { useLabelJob } from './use-label-job';

const PAPERS = ['a4', 'letter'] as const;

export function LabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const { animalIds, rackName } = useCareParams();
  const backAction = { label: t('common.actions.back'), onPress: goBack };
  const addAction = { label: t('animals.add'), onPress: () => router.push('/animals/new') };

  return (
    <>
      <ScreenHeader title={t('labels.title')} />
      <QueryView query={useRecordQuery(loadLabelAnimals, { animalIds, rackName })}>
        {(animals) =>
          animals.length > 0 ? (
            <LabelOptions animals={animals} />
          ) : (
            <ScrollScreen>
              <EmptyState
                icon="qrCode"
                title={t('labels.emptyTitle')}
                hint={t(rackName ? 'labels.emptyRackHint' : 'labels.emptyHint')}
                action={rackName ? backAction : addAction}
              />
            </ScrollScreen>
          )
        }
      </QueryView>
    </>
  );
}

function LabelOptions({ animals }: { animals: LabelAnimal[] }): ReactNode {
  const { t } = useTranslation();
  const { sheet, size, usedCount, hasOutlines, job, setUsedCount, printLabels, shareLabels } =
    useLabelJob(animals);

  const footer = (
    <JobStatus job={job}>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share"
          label={t('labels.share')}
          style={styles.button}
          onPress={shareLabels}
        />
        <Button
          icon="print"
          label={t('labels.print')}
          style={styles.button}
          onPress={printLabels}
        />
      </ButtonRow>
    </JobStatus>
  );

  return (
    <ScrollScreen footer={footer}>
      <LabelPreview animals={animals} sheet={sheet} />
      <SegmentedControl
        label={t('labels.size')}
        options={LABEL_SIZES.map((value) => ({ value, label: t(`labels.sizes.${value}`) }))}
        value={size}
        onChange={(value) => preferences$.labelSize.set(value)}
      />
      <SegmentedControl
        label={t('labels.paper')}
        options={PAPERS.map((value) => ({ value, label: t(`labels.papers.${value}`) }))}
        value={sheet.paper}
        onChange={(value) => preferences$.labelPaper.set(value)}
      />
      <RowGroup>
        <SheetSummary sheet={sheet} labelCount={animals.length} usedCount={usedCount} />
        <FirstLabelRow sheet={sheet} usedCount={usedCount} onChange={setUsedCount} />
        <SwitchRow
          title={t('labels.outlines')}
          subtitle={t('labels.outlinesHint')}
          isOn={hasOutlines}
          onChange={(isOn) => preferences$.hasLabelOutlines.set(isOn)}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('labels.hint')}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  hint: { paddingHorizontal: spacing.xs },
});
