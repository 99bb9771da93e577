import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {
  GestureResponderEvent,
  NativeTouchEvent,
  View,
  ViewProps,
} from 'react-native';
import { isInRange } from '../../domain/limits';
import { BOUNCE_INTERVAL_MS } from '../../domain/recording/commands';
import { usePlatform } from '../../platform/PlatformContext';
import {
  TouchListenersContext,
  type TouchHandler,
  type TouchListener,
} from './TouchSurface';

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

interface TouchDown {
  isPressed: boolean;
  viewProps: ViewProps & { ref: RefObject<View | null> };
}

function forEachChangedTouch(
  { nativeEvent }: GestureResponderEvent,
  handleTouch: TouchHandler,
): void {
  nativeEvent.changedTouches.forEach(touch =>
    handleTouch(touch, nativeEvent.timestamp),
  );
}

/**
 * Makes a view act when the finger lands. `Pressable` is unfit for timing: it
 * delays `onPressOut`, and repeats `onPressIn` when a finger slides off and back.
 * A single finger arrives as responder events, and further ones from the `TouchSurface`.
 */
export function useTouchDown(options: TouchDownOptions): TouchDown {
  const {
    isDisabled = false,
    onTouchDown,
    onTouchUp,
    onBounce,
    onSlideUp,
    onActivate = onTouchDown,
  } = options;
  const { clock } = usePlatform();
  const listeners = useContext(TouchListenersContext);
  const [isPressed, setIsPressed] = useState(false);
  const viewRef = useRef<View>(null);
  const lastAcceptedMs = useRef(-Infinity);
  /** The `pageY` at which each finger on the view landed, by touch identifier. */
  const [startPageYs] = useState(() => new Map<string, number>());

  function acceptTimestamp(timestampMs: number): boolean {
    const isAccepted =
      timestampMs - lastAcceptedMs.current > BOUNCE_INTERVAL_MS;
    if (isAccepted) {
      lastAcceptedMs.current = timestampMs;
    }
    return isAccepted;
  }

  function startTouch(
    { identifier, pageY }: NativeTouchEvent,
    timestampMs: number,
  ): void {
    startPageYs.set(identifier, pageY);
    setIsPressed(true);
    if (acceptTimestamp(timestampMs)) {
      onTouchDown(timestampMs);
    } else {
      onBounce?.(timestampMs);
    }
  }

  function moveTouch(
    { identifier, pageY }: NativeTouchEvent,
    timestampMs: number,
  ): void {
    const startPageY = startPageYs.get(identifier);
    if (startPageY !== undefined) {
      onSlideUp?.(startPageY - pageY, timestampMs);
    }
  }

  function endTouch(
    { identifier }: NativeTouchEvent,
    timestampMs: number,
  ): void {
    if (startPageYs.delete(identifier) && startPageYs.size === 0) {
      endAllTouches(timestampMs);
    }
  }

  function endAllTouches(timestampMs: number): void {
    startPageYs.clear();
    setIsPressed(false);
    onTouchUp?.(timestampMs);
  }

  function activateView(): void {
    const { monotonicMs } = clock.readTime();
    if (!isDisabled && acceptTimestamp(monotonicMs)) {
      onActivate(monotonicMs);
    }
  }

  const onFurtherTouch = useEffectEvent<TouchHandler>((touch, timestampMs) =>
    viewRef.current?.measure((_x, _y, width, height, left, top) => {
      const isInside =
        isInRange(touch.pageX, { min: left, max: left + width }) &&
        isInRange(touch.pageY, { min: top, max: top + height });
      if (isInside && !isDisabled) {
        startTouch(touch, timestampMs);
      }
    }),
  );
  const onMove = useEffectEvent(moveTouch);
  const onEnd = useEffectEvent(endTouch);
  useEffect(() => {
    const listener: TouchListener = { onFurtherTouch, onMove, onEnd };
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }, [listeners]);

  return {
    isPressed,
    viewProps: {
      ref: viewRef,
      accessible: true,
      role: 'button',
      'aria-disabled': isDisabled,
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: activateView,
      onAccessibilityTap: activateView,
      onStartShouldSetResponder: () => !isDisabled,
      onResponderTerminationRequest: () => false,
      onResponderGrant: event => {
        if (event.nativeEvent.touches.length <= 1) {
          startPageYs.clear();
          forEachChangedTouch(event, startTouch);
        }
      },
      onResponderMove: event => forEachChangedTouch(event, moveTouch),
      onResponderRelease: event => forEachChangedTouch(event, endTouch),
      onResponderTerminate: ({ nativeEvent }) =>
        endAllTouches(nativeEvent.timestamp),
    },
  };
}
