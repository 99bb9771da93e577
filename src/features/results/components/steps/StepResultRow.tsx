import { type ReactElement } from 'react';
import type { StepAnalysis } from '../../../../domain/statistics/studyAnalysis';
import type { TimeUnit } from '../../../../domain/time/units';
import { ExpandableRow } from '../../../../shared/components/layout/ExpandableRow';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { describeFrequency } from '../../../../shared/i18n/studyTexts';
import { SpreadBar } from './SpreadBar';
import { StatisticGrid } from './StatisticGrid';

interface StepResultRowProps {
  stepAnalysis: StepAnalysis;
  axisMaxMs: number;
  unit: TimeUnit;
}

export function StepResultRow({
  stepAnalysis,
  axisMaxMs,
  unit,
}: StepResultRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const { step, valueMs, distribution } = stepAnalysis;
  const outlierCount = distribution?.outliers.length ?? 0;
  return (
    <ExpandableRow
      title={step.name}
      value={formatTime(valueMs, unit)}
      warning={
        outlierCount > 0
          ? t('results.outlierCount', { count: outlierCount })
          : undefined
      }
      note={describeFrequency(stepAnalysis, unit, localizer)}
      bar={
        distribution &&
        valueMs !== null && (
          <SpreadBar
            valueMs={valueMs}
            distribution={distribution}
            axisMaxMs={axisMaxMs}
          />
        )
      }
    >
      <StatisticGrid summary={distribution?.summary} unit={unit} />
    </ExpandableRow>
  );
}
