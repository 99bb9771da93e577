import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInterrupted } from '../../../domain/recording/timing';
import { StepHeadline } from '../../../shared/components/display/StepHeadline';
import { InlineError } from '../../../shared/components/feedback/InlineError';
import { useScreenMetrics } from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { spacing } from '../../../shared/theme/tokens';
import type { RecorderViewModel } from '../viewmodels/useRecorderViewModel';
import { RunningDigits } from './RunningDigits';

interface CurrentStepProps {
  viewModel: RecorderViewModel;
  caption: string;
  name: string;
  /** Takes a fixed height, so that the buttons below do not move when the name changes. */
  isShort?: boolean;
}

export function CurrentStep({
  viewModel: { timing, recording, unit, reachedLimit },
  caption,
  name,
  isShort,
}: CurrentStepProps): ReactElement {
  const { isCompact } = useScreenMetrics();
  const { describeLimit } = useLocalizer();
  return (
    <View
      style={[
        styles.container,
        isShort ? !isCompact && styles.regular : styles.growing,
      ]}
    >
      <StepHeadline
        caption={caption}
        name={name}
        isPaused={isInterrupted(timing.runningStep)}
        isShort={isShort}
      />
      <RunningDigits study={timing.study} recording={recording} unit={unit} />
      <InlineError message={reachedLimit && describeLimit(reachedLimit)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 150,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  regular: { minHeight: 190 },
  growing: { flexGrow: 1 },
});
