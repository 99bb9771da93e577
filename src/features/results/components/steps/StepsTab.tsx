import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { hasStandardTime } from '../../../../domain/statistics/studyAnalysis';
import { ActionRow } from '../../../../shared/components/buttons/ActionRow';
import { SectionHeading } from '../../../../shared/components/display/SectionHeading';
import { DetailText } from '../../../../shared/components/display/ThemedText';
import { Notice } from '../../../../shared/components/feedback/Notice';
import { Card, RowGroup } from '../../../../shared/components/layout/Card';
import { CardList } from '../../../../shared/components/layout/CardList';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import {
  getMeasureLabel,
  listAnalysisNotes,
} from '../../../../shared/i18n/studyTexts';
import type { StudyResultsViewModel } from '../../viewmodels/useStudyResultsViewModel';
import { StatisticGrid } from './StatisticGrid';
import { StepResultRow } from './StepResultRow';

export function StepsTab({
  viewModel,
}: {
  viewModel: StudyResultsViewModel;
}): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTimeWithUnit } = localizer;
  const {
    analysis,
    options: { unit },
  } = viewModel;
  const { study, steps, table, times } = analysis;
  const axisMaxMs = max(steps, step => step.distribution?.summary.max) || 1;
  const notes = listAnalysisNotes(analysis, localizer);

  return (
    <CardList
      items={steps}
      getKey={({ step }) => step.id}
      renderRow={stepAnalysis => (
        <StepResultRow
          stepAnalysis={stepAnalysis}
          axisMaxMs={axisMaxMs}
          unit={unit}
        />
      )}
      header={
        notes.length > 0 &&
        notes.map(note => <Notice key={note} tone="warning" message={note} />)
      }
      footer={
        <>
          <Card>
            <SectionHeading
              icon="repeat"
              title={t('study.wholeCycle')}
              accessory={
                <DetailText>
                  {t('study.cycleCount', { count: table.countedCycleCount })}
                </DetailText>
              }
            />
            <StatisticGrid summary={table.cycleSummary} unit={unit} />
          </Card>
          <RowGroup>
            <ActionRow
              icon="play"
              title={getMeasureLabel(study, localizer)}
              onPress={viewModel.measureStudy}
            />
            <ActionRow
              icon="award"
              title={t('study.standardTime')}
              subtitle={
                times && hasStandardTime(times)
                  ? t('results.perPart', {
                      time: formatTimeWithUnit(times.standardMs, unit),
                    })
                  : t('results.standardTimeHint')
              }
              onPress={viewModel.showStandardTime}
            />
          </RowGroup>
        </>
      }
    />
  );
}
