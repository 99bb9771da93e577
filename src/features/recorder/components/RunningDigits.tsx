import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOpenCycle } from '../../../domain/recording/openCycle';
import {
  calculateElapsedMs,
  isInterrupted,
} from '../../../domain/recording/timing';
import type { Recording } from '../../../domain/recording/types';
import type { Study } from '../../../domain/study/types';
import { UNIT_SYMBOLS, type TimeUnit } from '../../../domain/time/units';
import {
  DetailText,
  ThemedText,
} from '../../../shared/components/display/ThemedText';
import {
  useContentWidth,
  useScreenMetrics,
} from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../shared/i18n/localizer';
import { spacing, textSizes } from '../../../shared/theme/tokens';
import { useTimelineMs } from '../viewmodels/useTimelineMs';

/** The width of a tabular digit, relative to the font size. */
const DIGIT_WIDTH = 0.62;
const COMPACT_FONT_SIZE = 52;
const UNIT_CHARACTER_WIDTH = 22;

interface RunningDigitsProps {
  study: Study;
  recording: Recording | null;
  unit: TimeUnit;
}

/** The only part of a recorder that redraws while the clock runs, besides the interruption's time. */
export function RunningDigits({
  study,
  recording,
  unit,
}: RunningDigitsProps): ReactElement {
  const { t, formatTime, formatTimeWithUnit } = useLocalizer();
  const { isCompact } = useScreenMetrics();
  const digitsWidth =
    useContentWidth() - UNIT_SYMBOLS[unit].length * UNIT_CHARACTER_WIDTH;
  const nowMs = useTimelineMs(recording);
  const runningStep = recording?.runningStep ?? null;
  const elapsedMs = runningStep
    ? calculateElapsedMs(study, runningStep, nowMs)
    : 0;
  const cycleTimes = runningStep
    ? getOpenCycle(study, runningStep.cycleId).times
    : [];
  const lastTime = study.cycles
    .slice(-2)
    .flatMap(cycle => cycle.times)
    .at(-1);

  const text = formatTime(elapsedMs, unit);
  const fontSize = Math.min(
    isCompact ? COMPACT_FONT_SIZE : textSizes.clock.fontSize,
    digitsWidth / (text.length * DIGIT_WIDTH),
  );
  const details = joinDetails(
    lastTime &&
      t('recorder.lastStep', {
        time: formatTimeWithUnit(
          lastTime.deleted ? null : lastTime.durationMs,
          unit,
        ),
      }),
    t('recorder.thisCycle', {
      time: formatTimeWithUnit(
        sum(cycleTimes, time => time.durationMs) + elapsedMs,
        unit,
      ),
    }),
  );

  return (
    <>
      <View role="timer" style={styles.digits}>
        <ThemedText
          isFigure
          allowFontScaling={false}
          weight="extraBold"
          color={
            runningStep && !isInterrupted(runningStep)
              ? 'text'
              : 'textSecondary'
          }
          style={{
            fontSize,
            lineHeight: fontSize * 1.15,
            letterSpacing: fontSize * -0.04,
          }}
        >
          {text}
        </ThemedText>
        <DetailText allowFontScaling={false} size="heading" weight="semiBold">
          {UNIT_SYMBOLS[unit]}
        </DetailText>
      </View>
      {study.mode !== 'simple' && (
        <DetailText
          isFigure
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {runningStep
            ? details
            : t(
                study.mode === 'stepTimer'
                  ? 'recorder.tapStepHint'
                  : 'recorder.startHint',
              )}
        </DetailText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  digits: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
