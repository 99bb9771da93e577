import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StepDraft } from '../../../domain/study/stepText';
import { DragHandle } from '../../../shared/components/buttons/DragHandle';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { ThemedInput } from '../../../shared/components/inputs/ThemedInput';
import { CardRow } from '../../../shared/components/layout/CardRow';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { spacing } from '../../../shared/theme/tokens';
import type { StepDrafts } from '../viewmodels/useStepDrafts';

interface StepRowProps {
  step: StepDraft;
  index: number;
  steps: StepDrafts;
}

export function StepRow({ step, index, steps }: StepRowProps): ReactElement {
  const { t } = useLocalizer();
  const label = t('study.stepNumber', { number: index + 1 });
  const isNamed = step.name.trim() !== '';
  return (
    <CardRow isFirst={index === 0} isLast={false}>
      <View style={styles.row}>
        <DragHandle
          itemName={step.name || label}
          onPress={() => steps.openDialog({ kind: 'reorder', stepId: step.id })}
        />
        <DetailText isFigure style={styles.number}>
          {index + 1}
        </DetailText>
        <ThemedInput
          label={label}
          placeholder={t('studyEditor.stepPlaceholder')}
          value={step.name}
          autoFocus={step.id === steps.addedStepId && !isNamed}
          enterKeyHint="next"
          submitBehavior={isNamed ? 'submit' : 'blurAndSubmit'}
          onChangeText={name => steps.renameStep(step.id, name)}
          onSubmitEditing={() => isNamed && steps.addStep(index + 1)}
        />
        <IconButton
          isPlain
          icon="trash-2"
          label={t('common.deleteItem', { name: step.name || label })}
          onPress={() => steps.removeStep(step)}
        />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { marginRight: spacing.md },
});
