import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { RANGES } from '../../../../domain/limits';
import { DEFAULT_RATING_PERCENT } from '../../../../domain/statistics/studyAnalysis';
import {
  STEP_CATEGORIES,
  type Step,
  type StepAssessment,
} from '../../../../domain/study/types';
import { FormDialog } from '../../../../shared/components/dialogs/FormDialog';
import { DetailText } from '../../../../shared/components/display/ThemedText';
import { Chip } from '../../../../shared/components/inputs/Chip';
import { ControlledField } from '../../../../shared/forms/ControlledField';
import {
  createNumberField,
  createPercentField,
  makeOptional,
  toFieldText,
} from '../../../../shared/forms/fieldSchemas';
import { useValidatedForm } from '../../../../shared/forms/useValidatedForm';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { spacing } from '../../../../shared/theme/tokens';

const CATEGORY_CHOICES = [null, ...STEP_CATEGORIES];

interface AssessmentDialogProps {
  step: Step;
  onSave(assessment: StepAssessment): void;
  onClose(): void;
}

export function AssessmentDialog({
  step,
  onSave,
  onClose,
}: AssessmentDialogProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const form = useValidatedForm(
    z.object({
      ratingPercent: makeOptional(
        createPercentField(RANGES.ratingPercent, localizer),
      ),
      frequencyCycles: makeOptional(
        createNumberField(RANGES.frequencyCycles, localizer),
      ),
      category: z
        .enum(STEP_CATEGORIES)
        .nullable()
        .transform(category => category ?? undefined),
    }),
    {
      ratingPercent: toFieldText(step.ratingPercent, localizer),
      frequencyCycles: toFieldText(step.frequencyCycles, localizer),
      category: step.category ?? null,
    },
  );
  const { field: categoryField } = useController({
    control: form.control,
    name: 'category',
  });

  return (
    <FormDialog
      form={form}
      title={step.name}
      onSubmit={onSave}
      onClose={onClose}
    >
      <ControlledField
        form={form}
        name="ratingPercent"
        label={t('study.rating')}
        placeholder={String(DEFAULT_RATING_PERCENT)}
        suffix="%"
        inputMode="decimal"
      />
      <ControlledField
        form={form}
        name="frequencyCycles"
        label={t('study.typedFrequency')}
        placeholder={t('standardTime.asObserved')}
        inputMode="decimal"
      />
      <View>
        <DetailText>{t('study.category')}</DetailText>
        <View
          role="radiogroup"
          aria-label={t('study.category')}
          style={styles.chips}
        >
          {CATEGORY_CHOICES.map(category => (
            <Chip
              key={String(category)}
              label={t(`line.segments.${category ?? 'uncategorized'}`)}
              isSelected={categoryField.value === category}
              onPress={() => categoryField.onChange(category)}
            />
          ))}
        </View>
      </View>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
