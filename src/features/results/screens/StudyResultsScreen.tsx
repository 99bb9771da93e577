import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/buttons/Button';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { MODE_ICONS } from '../../../shared/components/display/Icon';
import { EmptyState } from '../../../shared/components/feedback/EmptyState';
import { DisplayOptionBar } from '../../../shared/components/inputs/DisplayOptionFields';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import {
  Screen,
  ScrollContent,
} from '../../../shared/components/layout/Screen';
import { GradientHeader } from '../../../shared/components/layout/ScreenHeader';
import { useScreenMetrics } from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import {
  describeStudy,
  getMeasureLabel,
} from '../../../shared/i18n/studyTexts';
import type { RouteProps } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme/tokens';
import { CyclesTable } from '../components/cycles/CyclesTable';
import { ResultsDialog } from '../components/dialogs/ResultsDialog';
import { InterruptionsTab } from '../components/InterruptionsTab';
import { ResultFigures } from '../components/ResultFigures';
import { ResultTabs } from '../components/ResultTabs';
import { StepsTab } from '../components/steps/StepsTab';
import { useStudyResultsViewModel } from '../viewmodels/useStudyResultsViewModel';

export function StudyResultsScreen({
  route,
}: RouteProps<'StudyResults'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isCompact, fontScale } = useScreenMetrics();
  const viewModel = useStudyResultsViewModel(route.params.studyId);
  const { study, analysis, accuracy, options, tab, dialog, openDialog } =
    viewModel;
  const hasTimes = study.cycles.length > 0;

  const revisionActions = [
    {
      icon: 'git-branch',
      label: t('results.newRevision'),
      onPress: viewModel.createRevision,
    },
    {
      icon: 'columns',
      label: t('results.compare'),
      onPress: viewModel.compareRevisions,
    },
  ] as const;

  const screenProps = {
    dialog: dialog && <ResultsDialog request={dialog} viewModel={viewModel} />,
    header: (
      <GradientHeader
        title={study.name}
        subtitle={describeStudy(study, localizer)}
        action={
          <IconButton
            icon="more-horizontal"
            label={t('common.moreActions')}
            onPress={() => openDialog({ kind: 'menu' })}
          />
        }
        figures={
          hasTimes && (
            <ResultFigures
              analysis={analysis}
              accuracy={accuracy}
              unit={options.unit}
              onPressAccuracy={() => openDialog({ kind: 'accuracy' })}
            />
          )
        }
      />
    ),
  };

  if (!hasTimes) {
    return (
      <Screen {...screenProps}>
        <ScrollContent>
          <EmptyState
            icon={MODE_ICONS[study.mode]}
            title={t('results.emptyTitle')}
            message={t(
              study.parentStudyId
                ? 'results.emptyRevisionMessage'
                : 'results.emptyMessage',
            )}
          >
            <Button
              icon="play"
              label={getMeasureLabel(study, localizer)}
              onPress={viewModel.measureStudy}
            />
            <Button
              variant="link"
              label={t('study.edit')}
              onPress={viewModel.editStudy}
            />
            {viewModel.revisions.length > 1 && (
              <Button
                variant="link"
                label={t('results.revisions')}
                onPress={() => openDialog({ kind: 'revisions' })}
              />
            )}
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      footer={
        // On a short screen the table needs the height.
        !(isCompact && tab === 'cycles') && (
          <ActionBar>
            {revisionActions.map(({ icon, ...action }) =>
              fontScale > 1 ? (
                <IconButton key={icon} icon={icon} {...action} />
              ) : (
                <Button key={icon} variant="secondary" {...action} />
              ),
            )}
            <Button
              isGrowing
              icon={isCompact ? undefined : 'share'}
              label={t('export.title')}
              onPress={viewModel.exportStudy}
            />
          </ActionBar>
        )
      }
    >
      <View style={styles.switches}>
        <DisplayOptionBar
          options={options}
          onChange={viewModel.setOptions}
          onPressUnit={() => openDialog({ kind: 'unit' })}
        />
        <ResultTabs
          selectedTab={tab}
          interruptionCount={study.interruptions.length}
          onSelect={viewModel.setTab}
        />
      </View>
      {tab === 'steps' && <StepsTab viewModel={viewModel} />}
      {tab === 'cycles' && <CyclesTable key={study.id} viewModel={viewModel} />}
      {tab === 'interruptions' && (
        <InterruptionsTab
          study={study}
          unit={options.unit}
          onEditNote={interruption =>
            openDialog({ kind: 'note', interruption })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switches: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
