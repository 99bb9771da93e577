import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';

const MAX_SEGMENT_COUNT = 24;

interface StepProgressProps {
  stepCount: number;
  /** −1 if no step runs. */
  stepIndex: number;
  isPaused: boolean;
}

export function StepProgress({
  stepCount,
  stepIndex,
  isPaused,
}: StepProgressProps): ReactElement {
  const colors = useColors();
  const segmentCount = Math.min(stepCount, MAX_SEGMENT_COUNT);
  const activeIndex = Math.floor((stepIndex * segmentCount) / stepCount);

  function getSegmentColor(index: number): string {
    if (index === activeIndex) {
      return isPaused ? colors.interruption : colors.text;
    }
    return index < activeIndex ? colors.primary : colors.border;
  }

  return (
    <View aria-hidden style={styles.progress}>
      {range(segmentCount).map(index => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: getSegmentColor(index) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
