import type { ReactElement } from 'react';
import { Circle, G, Rect, Svg, Text } from 'react-native-svg';
import { clampNumber } from '../../src/domain/arithmetic';
import { fontFamilies } from '../../src/shared/theme/tokens';
import { FRAME_DURATION_MS } from './fakeVideo';

const CYCLE_MS = 12_000;

/** Draws a press at frame `frameIndex`: a part arrives, is pressed and leaves, every 12 seconds. */
export function PressScene({
  frameIndex,
}: {
  frameIndex: number;
}): ReactElement {
  const cycleProgress =
    ((frameIndex * FRAME_DURATION_MS) % CYCLE_MS) / CYCLE_MS;
  const getPhaseProgress = (start: number, end: number): number =>
    clampNumber((cycleProgress - start) / (end - start), 0, 1);
  const partX =
    10 + 150 * getPhaseProgress(0, 0.25) + 190 * getPhaseProgress(0.75, 1);
  const ramLength =
    14 + 36 * (getPhaseProgress(0.25, 0.5) - getPhaseProgress(0.6, 0.75));
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180">
      <Rect width={320} height={180} fill="#1e293b" />
      <Rect y={150} width={320} height={30} fill="#0f172a" />
      <G fill="#475569">
        <Rect x={116} y={18} width={88} height={26} rx={4} />
        <Rect x={116} y={40} width={8} height={110} />
        <Rect x={196} y={40} width={8} height={110} />
      </G>
      <Rect x={154} y={44} width={12} height={ramLength} fill="#94a3b8" />
      <Rect
        x={144}
        y={44 + ramLength}
        width={32}
        height={8}
        rx={2}
        fill="#f59e0b"
      />
      <Rect y={126} width={320} height={8} fill="#64748b" />
      <Rect
        x={partX - 22}
        y={102}
        width={44}
        height={24}
        rx={4}
        fill="#3b82f6"
      />
      <Circle
        cx={partX}
        cy={114}
        r={6}
        fill={cycleProgress < 0.5 ? '#1e293b' : '#e2e8f0'}
      />
      <Text
        x={310}
        y={24}
        textAnchor="end"
        fontFamily={fontFamilies.semiBold}
        fontSize={16}
        fill="#e2e8f0"
      >
        {frameIndex}
      </Text>
    </Svg>
  );
}
