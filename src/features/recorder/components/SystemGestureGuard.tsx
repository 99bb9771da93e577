import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useScreenMetrics } from '../../../shared/hooks/useScreenMetrics';
import { layout } from '../../../shared/theme/layout';

const EDGE_WIDTH = 40;

interface SystemGestureGuardProps {
  children: ReactNode;
  /** Gets the timestamp at which the finger landed. */
  onSystemGesture(timestampMs: number): void;
}

/** A home or back swipe first arrives as a touch at the screen's edge, which the system then cancels. */
export function SystemGestureGuard({
  children,
  onSystemGesture,
}: SystemGestureGuardProps): ReactElement {
  const { width, height } = useScreenMetrics();
  const edgeTouchMs = useRef<number | null>(null);

  function handleTouchStart({
    nativeEvent: { pageX, pageY, timestamp },
  }: GestureResponderEvent): void {
    edgeTouchMs.current =
      Math.min(pageX, width - pageX, height - pageY) <= EDGE_WIDTH
        ? timestamp
        : null;
  }

  function handleTouchEnd(): void {
    edgeTouchMs.current = null;
  }

  return (
    <View
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() =>
        edgeTouchMs.current !== null && onSystemGesture(edgeTouchMs.current)
      }
      style={layout.fill}
    >
      {children}
    </View>
  );
}
