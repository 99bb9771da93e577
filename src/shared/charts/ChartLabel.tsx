import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { fontFamilies, textSizes, type FontWeight } from '../theme/tokens';
import type { AxisTick } from './stationChartLayout';

const { fontSize } = textSizes.caption;
const CHARACTER_WIDTH = 7.4;

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

export function estimateAxisWidth(ticks: AxisTick[]): number {
  return Math.max(...ticks.map(tick => estimateLabelWidth(tick.label))) + 6;
}

interface ChartLabelProps {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  color: string;
  anchor?: 'start' | 'middle' | 'end';
  weight?: FontWeight;
}

export function ChartLabel({
  text,
  x,
  y,
  color,
  anchor = 'middle',
  weight = 'regular',
}: ChartLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + fontSize * 0.36}
      fill={color}
      textAnchor={anchor}
      fontFamily={fontFamilies[weight]}
      fontSize={fontSize}
    >
      {text}
    </Text>
  );
}
