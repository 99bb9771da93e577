import { useMemo, useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Circle, Line, Path, Rect, Svg } from 'react-native-svg';
import { clampNumber } from '../../../domain/arithmetic';
import type { Study, TimeEntry } from '../../../domain/study/types';
import { MS_PER_SECOND } from '../../../domain/time/units';
import { useContentWidth } from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { SEGMENT_COLORS } from '../../../shared/theme/chartColors';
import { layout } from '../../../shared/theme/layout';
import { useColors } from '../../../shared/theme/ThemeContext';
import { TOUCH_TARGET_SIZE } from '../../../shared/theme/tokens';
import type { Playback } from '../viewmodels/usePlayback';

const TRACK_Y = 28;
const TRACK_HEIGHT = 20;
const KNOB_RADIUS = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns one horizontal stroke for each span. `scale` is in points per millisecond. */
function buildSpanPath(
  spans: { startMs: number; endMs?: number }[],
  scale: number,
): string {
  return spans
    .map(({ startMs, endMs = startMs }) => {
      const width = Math.max(0, endMs - startMs) * scale;
      return `M${(KNOB_RADIUS + startMs * scale).toFixed(2)} ${TRACK_Y}h${Math.max(width * 0.8, width - 1.5).toFixed(2)}`;
    })
    .join('');
}

/** The video's timeline with its marked steps. Cycles alternate in color. */
export function ScrubBar({
  study,
  playback,
}: {
  study: Study;
  playback: Playback;
}): ReactElement {
  const colors = useColors();
  const { t, formatTime } = useLocalizer();
  const width = useContentWidth();
  const originPageX = useRef(0);
  const { frameMs, lastFrameMs } = playback;
  const { cycles, interruptions } = study;
  const runningStep = study.videoProgress?.runningStep;
  const scale = (width - 2 * KNOB_RADIUS) / Math.max(1, lastFrameMs);
  const knobX = KNOB_RADIUS + frameMs * scale;

  const markedPaths = useMemo(() => {
    const getTimes = (parity: number): TimeEntry[] =>
      cycles
        .filter(cycle => cycle.index % 2 === parity)
        .flatMap(cycle => cycle.times);
    return {
      even: buildSpanPath(getTimes(0), scale),
      odd: buildSpanPath(getTimes(1), scale),
      interruptions: buildSpanPath(
        interruptions.map(({ startMs, durationMs }) => ({
          startMs,
          endMs: startMs + durationMs,
        })),
        scale,
      ),
    };
  }, [cycles, interruptions, scale]);

  function buildOpenPath(startMs: number | null | undefined): string {
    return buildSpanPath(
      [{ startMs: startMs ?? frameMs, endMs: frameMs }],
      scale,
    );
  }

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    playback.seekTo(
      clampNumber(
        (nativeEvent.pageX - originPageX.current - KNOB_RADIUS) / scale,
        0,
        lastFrameMs,
      ),
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('video.position')}
      aria-valuemin={0}
      aria-valuemax={lastFrameMs}
      aria-valuenow={frameMs}
      aria-valuetext={formatTime(frameMs, 'mmss')}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        playback.stepTime(
          nativeEvent.actionName === 'increment'
            ? MS_PER_SECOND
            : -MS_PER_SECOND,
        )
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        // On Android, locationX changes its reference once the finger leaves the view.
        originPageX.current =
          event.nativeEvent.pageX - event.nativeEvent.locationX;
        seekToTouch(event);
      }}
      onResponderMove={seekToTouch}
    >
      <View style={layout.untouchable}>
        <Svg
          width={width}
          height={TOUCH_TARGET_SIZE}
          strokeWidth={TRACK_HEIGHT}
        >
          <Rect
            y={TRACK_Y - TRACK_HEIGHT / 2}
            width={width}
            height={TRACK_HEIGHT}
            rx={6}
            fill={colors.border}
          />
          <Path d={markedPaths.even} stroke={SEGMENT_COLORS.step.fill} />
          <Path
            d={markedPaths.odd}
            stroke={SEGMENT_COLORS.alternateStep.fill}
          />
          <Path
            d={buildOpenPath(runningStep?.startMs)}
            stroke={colors.accent}
            strokeOpacity={0.4}
          />
          <Path
            d={
              markedPaths.interruptions +
              buildOpenPath(runningStep?.interruptionStartMs)
            }
            stroke={colors.interruption}
          />
          <Line
            x1={knobX}
            x2={knobX}
            y1={KNOB_RADIUS}
            y2={TOUCH_TARGET_SIZE - 2}
            stroke={colors.text}
            strokeWidth={2}
          />
          <Circle
            cx={knobX}
            cy={KNOB_RADIUS + 2}
            r={KNOB_RADIUS}
            fill={colors.text}
          />
        </Svg>
      </View>
    </View>
  );
}
