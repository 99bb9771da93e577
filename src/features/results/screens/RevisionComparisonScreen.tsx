import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UNIT_SYMBOLS } from '../../../domain/time/units';
import { Legend } from '../../../shared/charts/Legend';
import { FigureGrid } from '../../../shared/components/display/FigureGrid';
import { EmptyState } from '../../../shared/components/feedback/EmptyState';
import { SelectButton } from '../../../shared/components/inputs/SelectButton';
import { CardList } from '../../../shared/components/layout/CardList';
import { Screen } from '../../../shared/components/layout/Screen';
import {
  GradientHeader,
  ScreenHeader,
} from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import type { RouteProps } from '../../../shared/navigation/routes';
import { SERIES_COLORS } from '../../../shared/theme/chartColors';
import { layout } from '../../../shared/theme/layout';
import { ComparisonRow } from '../components/ComparisonRow';
import { RevisionsDialog } from '../components/dialogs/RevisionsDialog';
import { describeDifference } from '../services/describeDifference';
import {
  COMPARISON_SIDES,
  useRevisionComparisonViewModel,
} from '../viewmodels/useRevisionComparisonViewModel';

export function RevisionComparisonScreen({
  route,
}: RouteProps<'RevisionComparison'>): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const { method, unit } = route.params.options;
  const {
    revisions,
    selection,
    comparison: { steps, total },
    dialog,
    openDialog,
    closeDialog,
    selectRevision,
  } = useRevisionComparisonViewModel(route.params.studyId, method);
  const titleProps = {
    title: t('comparison.title'),
    subtitle: joinDetails(t(`study.methods.${method}`), selection.after.name),
  };

  if (revisions.length < 2) {
    return (
      <Screen header={<ScreenHeader {...titleProps} />}>
        <EmptyState
          icon="git-branch"
          title={t('comparison.emptyTitle')}
          message={t('comparison.emptyMessage')}
        />
      </Screen>
    );
  }

  const labels = {
    before: t('study.revision', { revision: selection.before.revision }),
    after: t('study.revision', { revision: selection.after.revision }),
  };
  const difference = describeDifference(total, unit, localizer);
  const axisMaxMs =
    max(steps, step => Math.max(step.beforeMs ?? 0, step.afterMs ?? 0)) || 1;
  const figures = [
    {
      label: labels.before,
      value: formatTime(total.beforeMs, unit),
      unit: UNIT_SYMBOLS[unit],
    },
    {
      label: labels.after,
      value: formatTime(total.afterMs, unit),
      unit: UNIT_SYMBOLS[unit],
    },
    {
      label: t('comparison.difference'),
      value: difference.time,
      unit: UNIT_SYMBOLS[unit],
      detail: difference.percent,
    },
  ];

  return (
    <Screen
      header={
        <GradientHeader
          {...titleProps}
          figures={<FigureGrid size="heading" figures={figures} />}
        />
      }
      dialog={
        dialog && (
          <RevisionsDialog
            revisions={revisions}
            selectedId={selection[dialog].id}
            onSelect={revision => selectRevision(dialog, revision)}
            onClose={closeDialog}
          />
        )
      }
    >
      <CardList
        items={steps}
        getKey={step => step.stepId}
        header={
          <>
            <View style={layout.row}>
              {COMPARISON_SIDES.map(side => (
                <SelectButton
                  key={side}
                  label={t(`comparison.${side}`)}
                  value={labels[side]}
                  onPress={() => openDialog(side)}
                  style={layout.fill}
                />
              ))}
            </View>
            <Legend
              entries={[
                {
                  label: t('comparison.before'),
                  color: SERIES_COLORS.reference,
                },
                { label: t('comparison.after'), color: SERIES_COLORS.actual },
              ]}
            />
          </>
        }
        renderRow={step => (
          <ComparisonRow comparison={step} axisMaxMs={axisMaxMs} unit={unit} />
        )}
      />
    </Screen>
  );
}
