import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { UNIT_LABELS } from '../../../domain/time/units';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { Button } from '../../../shared/components/buttons/Button';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { InlineError } from '../../../shared/components/feedback/InlineError';
import { Notice } from '../../../shared/components/feedback/Notice';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { TextField } from '../../../shared/components/inputs/TextField';
import { RowGroup } from '../../../shared/components/layout/Card';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { describeFailure } from '../../../shared/i18n/simulationTexts';
import { layout } from '../../../shared/theme/layout';
import { spacing } from '../../../shared/theme/tokens';
import { PERIOD_CHOICES } from '../viewmodels/useScenarioDraft';
import type { SimulationViewModel } from '../viewmodels/useSimulationViewModel';

export function ScenarioForm({
  viewModel,
}: {
  viewModel: SimulationViewModel;
}): ReactElement {
  const localizer = useLocalizer();
  const { t, describeLimit } = localizer;
  const { draft, openDialog } = viewModel;
  const isFull = draft.failures.length >= LIMITS.failureCount;
  return (
    <View style={layout.stack}>
      {viewModel.hasProposal && (
        <SegmentedControl
          isLabelHidden
          label={t('line.line')}
          values={[false, true]}
          selectedValue={viewModel.usesProposal}
          getLabel={usesProposal =>
            t(usesProposal ? 'rebalancing.proposal' : 'simulation.currentLine')
          }
          onSelect={viewModel.setUsesProposal}
        />
      )}
      {viewModel.isProposalOutdated && (
        <Notice tone="warning" message={t('rebalancing.outdated')} />
      )}
      <SegmentedControl
        isLabelHidden
        label={t('simulation.period')}
        values={PERIOD_CHOICES}
        selectedValue={draft.periodChoice}
        getLabel={choice => t(`simulation.periods.${choice}`)}
        onSelect={periodChoice => draft.changeFields({ periodChoice })}
      />
      {draft.periodChoice === 'custom' && (
        <TextField
          label={t('simulation.customPeriod')}
          suffix={UNIT_LABELS.h}
          inputMode="decimal"
          selectTextOnFocus
          value={draft.customText}
          error={draft.periodError}
          onChangeText={customText => draft.changeFields({ customText })}
        />
      )}
      <RowGroup>
        {draft.failures.map((failure, failureIndex) => {
          const title = t('simulation.stationFails', {
            name: viewModel.getStationName(failure.stationId),
          });
          const error = viewModel.findFailureError(failure);
          return (
            <View key={failureIndex}>
              <ActionRow
                icon="zap-off"
                tone="warning"
                title={title}
                subtitle={describeFailure(failure, localizer)}
                onPress={() => openDialog({ kind: 'failure', failureIndex })}
                secondaryAction={
                  <IconButton
                    isPlain
                    icon="trash-2"
                    label={t('simulation.removeFailure', { name: title })}
                    onPress={() => viewModel.setFailure(failureIndex, null)}
                  />
                }
              />
              {error !== null && (
                <View style={styles.error}>
                  <InlineError message={error} />
                </View>
              )}
            </View>
          );
        })}
        <Button
          variant="link"
          icon="plus"
          label={t('simulation.addFailure')}
          isDisabled={isFull}
          onPress={() =>
            openDialog({ kind: 'failure', failureIndex: draft.failures.length })
          }
          style={layout.leadingButton}
        />
      </RowGroup>
      {isFull && (
        <Notice tone="warning" message={describeLimit('failureCount')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
