import type { ReactElement } from 'react';
import type { StepAnalysis } from '../../../domain/statistics/studyAnalysis';
import { MS_PER_HOUR, UNIT_SYMBOLS } from '../../../domain/time/units';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { Button } from '../../../shared/components/buttons/Button';
import { FigureGrid } from '../../../shared/components/display/FigureGrid';
import { SectionHeading } from '../../../shared/components/display/SectionHeading';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { ValueList } from '../../../shared/components/display/ValueList';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import { Card } from '../../../shared/components/layout/Card';
import { CardList } from '../../../shared/components/layout/CardList';
import { Screen } from '../../../shared/components/layout/Screen';
import { GradientHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails, NO_VALUE } from '../../../shared/i18n/localizer';
import {
  describeAssessment,
  listStandardTimeStages,
} from '../../../shared/i18n/studyTexts';
import type { RouteProps } from '../../../shared/navigation/routes';
import { AllowancesDialog } from '../components/dialogs/AllowancesDialog';
import { AssessmentDialog } from '../components/dialogs/AssessmentDialog';
import { useStandardTimeViewModel } from '../viewmodels/useStandardTimeViewModel';

export function StandardTimeScreen({
  route,
}: RouteProps<'StandardTime'>): ReactElement {
  const localizer = useLocalizer();
  const { t, formatFixed, formatTime, formatTimeWithUnit } = localizer;
  const { method, unit } = route.params.options;
  const {
    analysis,
    dialog,
    openDialog,
    closeDialog,
    saveAllowances,
    saveAssessment,
  } = useStandardTimeViewModel(route.params.studyId, method);
  const { study, steps, times } = analysis;
  const figures = [
    {
      label: t('standardTime.perPart'),
      value: formatTime(times?.standardMs, unit),
      unit: UNIT_SYMBOLS[unit],
    },
    {
      label: t('line.output'),
      value: times ? formatFixed(MS_PER_HOUR / times.standardMs, 1) : NO_VALUE,
      unit: t('line.partsPerHour'),
    },
  ];

  function describeCalculation(stepAnalysis: StepAnalysis): string {
    const { rating, frequency, category } = describeAssessment(
      stepAnalysis,
      localizer,
    );
    const factors = [
      formatTime(stepAnalysis.valueMs, unit),
      rating,
      frequency,
    ].filter(Boolean);
    return joinDetails(factors.join(' × '), category);
  }

  return (
    <Screen
      header={
        <GradientHeader
          title={t('study.standardTime')}
          subtitle={joinDetails(t(`study.methods.${method}`), study.name)}
          figures={<FigureGrid figures={figures} />}
        />
      }
      footer={
        <ActionBar>
          <Button
            isGrowing
            icon="percent"
            label={t('standardTime.allowances')}
            onPress={() => openDialog({ kind: 'allowances' })}
          />
        </ActionBar>
      }
      dialog={
        dialog?.kind === 'step' ? (
          <AssessmentDialog
            step={dialog.step}
            onSave={assessment => saveAssessment(dialog.step.id, assessment)}
            onClose={closeDialog}
          />
        ) : (
          dialog && (
            <AllowancesDialog
              study={study}
              onSave={saveAllowances}
              onClose={closeDialog}
            />
          )
        )
      }
    >
      <CardList
        items={steps}
        getKey={({ step }) => step.id}
        header={
          <>
            <Card>
              <ValueList
                rows={listStandardTimeStages(analysis, unit, localizer)}
              />
            </Card>
            <SectionHeading
              icon="list"
              title={t('study.steps')}
              accessory={<DetailText>{t('standardTime.tapToRate')}</DetailText>}
            />
          </>
        }
        renderRow={item => (
          <ActionRow
            title={item.step.name}
            subtitle={describeCalculation(item)}
            value={formatTimeWithUnit(
              item.valueMs === null ? null : item.ratedMs,
              unit,
            )}
            onPress={() => openDialog({ kind: 'step', step: item.step })}
          />
        )}
      />
    </Screen>
  );
}
