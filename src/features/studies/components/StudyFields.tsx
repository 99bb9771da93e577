import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../../shared/components/display/SectionHeading';
import { InlineError } from '../../../shared/components/feedback/InlineError';
import { Notice } from '../../../shared/components/feedback/Notice';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { TextField } from '../../../shared/components/inputs/TextField';
import { ControlledField } from '../../../shared/forms/ControlledField';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { layout } from '../../../shared/theme/layout';
import { STEP_VIEWS } from '../viewmodels/useStepDrafts';
import type { StudyEditorViewModel } from '../viewmodels/useStudyEditorViewModel';
import { ModePicker } from './ModePicker';

/** Everything in the editor above the list of steps. */
export function StudyFields({
  viewModel,
}: {
  viewModel: StudyEditorViewModel;
}): ReactElement {
  const { t } = useLocalizer();
  const { form, mode, steps } = viewModel;
  return (
    <View style={layout.listHeader}>
      <View style={layout.fieldRow}>
        <ControlledField
          form={form}
          name="name"
          flex={2}
          label={t('common.name')}
          placeholder={t('studyEditor.namePlaceholder')}
        />
        <ControlledField
          form={form}
          name="station"
          flex={1}
          label={t('line.station')}
          placeholder={t('common.optional')}
          autoCorrect={false}
        />
      </View>
      {viewModel.canChangeMode && (
        <ModePicker selectedMode={mode} onSelect={viewModel.setMode} />
      )}
      {mode === 'simple' ? (
        <Notice message={t('studyEditor.simpleHint')} />
      ) : (
        <>
          <SectionHeading
            icon="list"
            title={t('study.steps')}
            accessory={
              <SegmentedControl
                isLabelHidden
                label={t('study.steps')}
                values={STEP_VIEWS}
                selectedValue={steps.view}
                getLabel={view => t(`studyEditor.views.${view}`)}
                onSelect={steps.switchView}
                style={styles.viewSwitch}
              />
            }
          />
          {steps.view === 'text' && (
            <>
              <InlineError message={steps.error} />
              <TextField
                multiline
                label={t('studyEditor.stepText')}
                hint={t('studyEditor.dictationHint')}
                value={steps.text}
                onChangeText={steps.setText}
                style={styles.stepText}
              />
            </>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { width: 136 },
  stepText: { minHeight: 200 },
});
