import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getShortLabel } from '../../../domain/line/elements';
import type { LineAnalysis } from '../../../domain/line/lineAnalysis';
import type { Line } from '../../../domain/line/types';
import type { DisplayOptions } from '../../../domain/settings';
import { ActionRow } from '../../../shared/components/buttons/ActionRow';
import { Button } from '../../../shared/components/buttons/Button';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { DiscardDialog } from '../../../shared/components/dialogs/ConfirmDialog';
import { TaktBadge } from '../../../shared/components/display/TaktBadge';
import { LineProblems } from '../../../shared/components/feedback/LineProblems';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import { CardList } from '../../../shared/components/layout/CardList';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import type { RouteProps } from '../../../shared/navigation/routes';
import { useAnalyzedLine } from '../../../store/hooks';
import { ProposalOverview } from '../components/ProposalOverview';
import { RebalancingDialog } from '../components/RebalancingDialog';
import { useRebalancingViewModel } from '../viewmodels/useRebalancingViewModel';

interface ProposalEditorProps {
  line: Line;
  analysis: LineAnalysis;
  options: DisplayOptions;
}

function ProposalEditor({
  line,
  analysis,
  options,
}: ProposalEditorProps): ReactElement {
  const { t, formatTimeWithUnit } = useLocalizer();
  const viewModel = useRebalancingViewModel(line, analysis, options);
  const { after, status, leaveGuard, dialog } = viewModel;
  const { unit, method } = options;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('rebalancing.title')}
          subtitle={joinDetails(t(`study.methods.${method}`), line.name)}
          action={
            after.takt && (
              <View>
                <TaktBadge takt={after.takt} />
              </View>
            )
          }
        />
      }
      footer={
        <ActionBar>
          <Button
            isGrowing
            variant={status === 'none' ? 'primary' : 'secondary'}
            icon="zap"
            label={t('rebalancing.findBest')}
            onPress={viewModel.findBest}
          />
          {status === 'saved' && (
            <Button
              isGrowing
              icon="play"
              label={t('lines.simulate')}
              onPress={viewModel.simulateProposal}
            />
          )}
          {status !== 'saved' && status !== 'none' && (
            <Button
              isGrowing
              icon="check"
              label={t('rebalancing.save')}
              onPress={viewModel.saveProposal}
            />
          )}
        </ActionBar>
      }
      dialog={
        leaveGuard.isConfirming ? (
          <DiscardDialog leaveGuard={leaveGuard} />
        ) : (
          dialog && (
            <RebalancingDialog
              request={dialog}
              unit={unit}
              viewModel={viewModel}
            />
          )
        )
      }
    >
      <CardList
        items={viewModel.moves}
        getKey={move => move.item.key}
        header={<ProposalOverview viewModel={viewModel} unit={unit} />}
        renderRow={({ item, source, target }) => (
          <ActionRow
            icon={
              viewModel.assignment.lockedKeys.includes(item.key)
                ? 'lock'
                : 'corner-up-right'
            }
            tone="success"
            title={item.name}
            subtitle={joinDetails(
              `${getShortLabel(source)} → ${getShortLabel(target)}`,
              formatTimeWithUnit(item.durationMs, unit),
            )}
            onPress={() => viewModel.openDialog({ kind: 'step', item })}
            secondaryAction={
              <IconButton
                isPlain
                icon="x"
                label={t('rebalancing.undoMove', { name: item.name })}
                onPress={() => viewModel.moveStep(item, source.station.id)}
              />
            }
          />
        )}
        footer={
          status !== 'none' && (
            <Button
              variant="link"
              label={t('rebalancing.delete')}
              onPress={() => viewModel.openDialog({ kind: 'delete' })}
            />
          )
        }
      />
    </Screen>
  );
}

export function RebalancingScreen({
  route,
}: RouteProps<'Rebalancing'>): ReactElement {
  const { t } = useLocalizer();
  const { lineId, options } = route.params;
  const { line, elements, analysis } = useAnalyzedLine(lineId, options.method);
  return analysis ? (
    <ProposalEditor line={line} analysis={analysis} options={options} />
  ) : (
    <LineProblems
      title={t('rebalancing.title')}
      line={line}
      elements={elements}
    />
  );
}
