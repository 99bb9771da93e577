import type { ReactElement } from 'react';
import type { SimRun } from '../../../domain/simulation/types';
import { FigureGrid } from '../../../shared/components/display/FigureGrid';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { Notice } from '../../../shared/components/feedback/Notice';
import { Card, Separator } from '../../../shared/components/layout/Card';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import {
  describeRun,
  explainRun,
  listRunFigures,
} from '../../../shared/i18n/simulationTexts';

export function RunSummary({
  run,
  isCurrent,
}: {
  run: SimRun;
  isCurrent: boolean;
}): ReactElement {
  const localizer = useLocalizer();
  const [produced, lost, saved] = listRunFigures(run, localizer);
  const { partsLost, partsSaved } = run.result;
  return (
    <>
      {!isCurrent && (
        <Notice
          tone="warning"
          message={localizer.t('simulation.lineChanged')}
        />
      )}
      <Card>
        <DetailText weight="semiBold">{describeRun(run, localizer)}</DetailText>
        <FigureGrid
          size="display"
          figures={[
            produced,
            { ...lost, color: partsLost > 0 ? 'danger' : 'text' },
            { ...saved, color: partsSaved > 0 ? 'success' : 'text' },
          ]}
        />
        <Separator />
        <DetailText>{explainRun(run, localizer)}</DetailText>
      </Card>
    </>
  );
}
