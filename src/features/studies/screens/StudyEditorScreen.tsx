import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../shared/components/buttons/Button';
import { DiscardDialog } from '../../../shared/components/dialogs/ConfirmDialog';
import { InlineError } from '../../../shared/components/feedback/InlineError';
import { ActionBar } from '../../../shared/components/layout/ActionBar';
import { CardRow } from '../../../shared/components/layout/CardRow';
import { DraggableList } from '../../../shared/components/layout/DraggableList';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScreenHeader } from '../../../shared/components/layout/ScreenHeader';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type { RouteProps } from '../../../shared/navigation/routes';
import { layout } from '../../../shared/theme/layout';

import { StepDialog } from '../components/StepDialog';
import { StepRow } from '../components/StepRow';
import { StudyFields } from '../components/StudyFields';
import { useStudyEditorViewModel } from '../viewmodels/useStudyEditorViewModel';

export function StudyEditorScreen({
  route,
}: RouteProps<'StudyEditor'>): ReactElement {
  const { t } = useLocalizer();
  const viewModel = useStudyEditorViewModel(route.params.studyId);
  const { mode, steps, leaveGuard } = viewModel;
  const isListVisible = mode !== 'simple' && steps.view === 'list';

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(viewModel.isNew ? 'studies.newStudy' : 'study.edit')}
          subtitle={
            mode === 'simple'
              ? t('study.modes.simple')
              : t('study.stepCount', { count: steps.stepCount })
          }
        />
      }
      footer={
        <ActionBar>
          <Button
            isGrowing
            icon="check"
            label={t('common.save')}
            onPress={viewModel.saveStudy}
          />
        </ActionBar>
      }
      dialog={
        leaveGuard.isConfirming ? (
          <DiscardDialog leaveGuard={leaveGuard} />
        ) : (
          steps.dialog && <StepDialog request={steps.dialog} steps={steps} />
        )
      }
    >
      <DraggableList
        data={isListVisible ? steps.drafts : []}
        keyExtractor={step => step.id}
        renderItem={({ item, index }) => (
          <StepRow step={item} index={index} steps={steps} />
        )}
        onReorder={({ from, to }) => steps.moveStep(from, to)}
        ListHeaderComponent={<StudyFields viewModel={viewModel} />}
        ListFooterComponent={
          isListVisible ? (
            <View style={layout.stack}>
              <CardRow isFirst={steps.drafts.length === 0} isLast>
                <Button
                  variant="link"
                  icon="plus"
                  label={t('studyEditor.addStep')}
                  onPress={() => steps.addStep(steps.drafts.length)}
                  style={layout.leadingButton}
                />
              </CardRow>
              <InlineError message={steps.error} />
            </View>
          ) : null
        }
      />
    </Screen>
  );
}
