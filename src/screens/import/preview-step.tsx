import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { JobStatus } from '@/components/job-status';
import { ListScreen } from '@/components/list-screen';
import { GroupedRow, RowGroup } from '@/components/row-group';
import { SwitchRow } from '@/components/switch-row';
import { countRowsByStatus, type RowStatus } from '@/domain/import/import-plan';
import { findColumn } from '@/domain/import/import-setup';

import { PreviewRow } from './preview-row';
import { StatusTabs } from './status-tabs';
import type { ImportRun, ImportRunModel } from './use-import-run';

/** Problems come first, so that the keeper cannot import without having seen them. */
const OPENING_ORDER: RowStatus[] = ['problem', 'new', 'existing'];

export function PreviewStep({ run, model }: { run: ImportRun; model: ImportRunModel }): ReactNode {
  const { t } = useTranslation();
  const { setup, plan } = run;
  const counts = countRowsByStatus(plan);
  const [status, setStatus] = useState(OPENING_ORDER.find((name) => counts[name] > 0) ?? 'new');
  const rows = plan.rows
    .filter((row) => row.status === status)
    .sort((left, right) => Number(right.issues.length > 0) - Number(left.issues.length > 0));
  const overridableCount = plan.rows.filter((row) => row.isOverridable).length;

  function describeRows(): string {
    if (rows.length === 0) return t(`import.preview.empty.${status}`);
    if (status !== 'new') return t(`import.preview.hints.${status}`);
    const hasUndatedWeights =
      setup.kind === 'animal' && !findColumn(setup, 'weighedOn') && rows.some((row) => row.weight);
    return [
      t('import.preview.hints.new'),
      plan.enclosures.length > 0 &&
        t('import.preview.enclosures', { count: plan.enclosures.length }),
      hasUndatedWeights && t('import.preview.undatedWeights'),
      setup.kind === 'feeding' && t('import.preview.noStock'),
    ]
      .filter(Boolean)
      .join(' ');
  }

  const header = (
    <>
      <StatusTabs counts={counts} value={status} onChange={setStatus} />
      <Banner message={describeRows()} />
      {status === 'problem' && overridableCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('import.preview.override', { count: overridableCount })}
            subtitle={t('import.preview.overrideHint')}
            isOn={setup.isOverridingProblems}
            onChange={(isOverridingProblems) =>
              model.previewImport({ ...setup, isOverridingProblems })
            }
          />
        </RowGroup>
      )}
    </>
  );
  const actionLabel =
    counts.new > 0
      ? t(`import.preview.action.${setup.kind}`, { count: counts.new })
      : t('import.preview.nothingNew');

  return (
    <ListScreen
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <PreviewRow row={item} />
        </GroupedRow>
      )}
      header={header}
      footer={
        <JobStatus job={model.job}>
          <Button
            label={actionLabel}
            isDisabled={counts.new === 0}
            onPress={() => model.commitImport(run)}
          />
        </JobStatus>
      }
    />
  );
}
