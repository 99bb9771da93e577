import { createContext, useState, type ReactElement } from 'react';
import {
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type ViewProps,
} from 'react-native';

export type TouchHandler = (
  touch: NativeTouchEvent,
  timestampMs: number,
) => void;

export interface TouchListener {
  /** A finger has landed, anywhere on the surface, while another is down. */
  onFurtherTouch: TouchHandler;
  onMove: TouchHandler;
  onEnd: TouchHandler;
}

export const TouchListenersContext = createContext(new Set<TouchListener>());

/**
 * Passes each finger to the timing buttons inside it. Responder events alone lose
 * taps: there is one responder, and Android gives every finger the target of the first.
 */
export function TouchSurface({
  isCovered,
  ...viewProps
}: ViewProps & { isCovered: boolean }): ReactElement {
  const [listeners] = useState(() => new Set<TouchListener>());

  function notifyListeners(
    eventName: keyof TouchListener,
    { nativeEvent, timeStamp }: GestureResponderEvent,
  ): void {
    for (const listener of listeners) {
      Array.from(nativeEvent.changedTouches).forEach(touch =>
        listener[eventName](touch, nativeEvent.timestamp ?? timeStamp),
      );
    }
  }

  return (
    <TouchListenersContext value={listeners}>
      <View
        {...viewProps}
        aria-hidden={isCovered}
        onTouchStart={event =>
          !isCovered &&
          event.nativeEvent.touches.length > 1 &&
          notifyListeners('onFurtherTouch', event)
        }
        onTouchMove={event => notifyListeners('onMove', event)}
        onTouchEnd={event => notifyListeners('onEnd', event)}
        onTouchCancel={event => notifyListeners('onEnd', event)}
      />
    </TouchListenersContext>
  );
}
