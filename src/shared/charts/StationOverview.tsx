import type { ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { clampNumber } from '../../domain/arithmetic';
import { layout } from '../theme/layout';
import { useColors } from '../theme/ThemeContext';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import type { StationBar } from './stationChartLayout';

interface StationOverviewProps {
  bars: StationBar[];
  width: number;
  onSelect(barIndex: number): void;
}

/** All stations of a long line in one strip. Touching it scrolls the chart, whose bars serve screen readers. */
export function StationOverview({
  bars,
  width,
  onSelect,
}: StationOverviewProps): ReactElement {
  const colors = useColors();
  const columnWidth = width / bars.length;

  function buildPath(isBottleneck: boolean): string {
    return bars
      .map((bar, index) =>
        bar.load.isBottleneck === isBottleneck
          ? `M${(index + 0.5) * columnWidth} ${TOUCH_TARGET_SIZE}v${-bar.top * TOUCH_TARGET_SIZE}`
          : '',
      )
      .join('');
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    onSelect(
      clampNumber(
        Math.floor(nativeEvent.locationX / columnWidth),
        0,
        bars.length - 1,
      ),
    );
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedBar}
      onResponderMove={selectTouchedBar}
    >
      <View style={layout.untouchable}>
        <Svg width={width} height={TOUCH_TARGET_SIZE}>
          <Path
            d={buildPath(false)}
            stroke={colors.primary}
            strokeWidth={columnWidth * 0.7}
          />
          <Path
            d={buildPath(true)}
            stroke={colors.danger}
            strokeWidth={columnWidth * 0.7}
          />
        </Svg>
      </View>
    </View>
  );
}
