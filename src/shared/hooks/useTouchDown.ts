import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';

const BOUNCE_INTERVAL_MS = 250;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Every timestamp is on the monotonic clock. */
interface TouchDownOptions {
  isDisabled?: boolean;
  onTouchDown(timestampMs: number): void;
  /** The finger has lifted, or the system has taken the touch. */
  onTouchUp?(timestampMs: number): void;
  /** A touch that lands within the bounce interval of the previous one. */
  onBounce?(timestampMs: number): void;
  onSlideUp?(distance: number, timestampMs: number): void;
  /** Activation by a screen reader. It defaults to `onTouchDown`. */
  onActivate?(timestampMs: number): void;
}

/**
 * Makes a view act when the finger lands. `Pressable` is unfit for timing: it
 * delays `onPressOut`, and repeats `onPressIn` when a finger slides off and back.
 */
export function useTouchDown(options: TouchDownOptions): {
  isPressed: boolean;
  viewProps: ViewProps;
} {
  const {
    isDisabled = false,
    onTouchDown,
    onTouchUp,
    onBounce,
    onSlideUp,
    onActivate = onTouchDown,
  } = options;
  const { clock } = usePlatform();
  const [isPressed, setIsPressed] = useState(false);
  const lastAcceptedMs = useRef(-Infinity);
  const startPageY = useRef(0);

  function acceptTimestamp(timestampMs: number): boolean {
    const isAccepted =
      timestampMs - lastAcceptedMs.current > BOUNCE_INTERVAL_MS;
    if (isAccepted) {
      lastAcceptedMs.current = timestampMs;
    }
    return isAccepted;
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    setIsPressed(true);
    startPageY.current = nativeEvent.pageY;
    if (acceptTimestamp(nativeEvent.timestamp)) {
      onTouchDown(nativeEvent.timestamp);
    } else {
      onBounce?.(nativeEvent.timestamp);
    }
  }

  /** A finger that lands while another rests on the view brings no new grant. */
  function handleFingerStart({
    nativeEvent,
    target,
    currentTarget,
  }: GestureResponderEvent): void {
    if (target === currentTarget && acceptTimestamp(nativeEvent.timestamp)) {
      onTouchDown(nativeEvent.timestamp);
    }
  }

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    setIsPressed(false);
    onTouchUp?.(nativeEvent.timestamp);
  }

  function handleActivation(): void {
    const { monotonicMs } = clock.readTime();
    if (!isDisabled && acceptTimestamp(monotonicMs)) {
      onActivate(monotonicMs);
    }
  }

  return {
    isPressed,
    viewProps: {
      accessible: true,
      role: 'button',
      'aria-disabled': isDisabled,
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: handleActivation,
      onAccessibilityTap: handleActivation,
      onStartShouldSetResponder: () => !isDisabled,
      onResponderTerminationRequest: () => false,
      onResponderGrant: handleGrant,
      onResponderStart: handleFingerStart,
      onResponderMove: ({ nativeEvent }) =>
        onSlideUp?.(
          startPageY.current - nativeEvent.pageY,
          nativeEvent.timestamp,
        ),
      onResponderRelease: handleRelease,
      onResponderTerminate: handleRelease,
    },
  };
}
