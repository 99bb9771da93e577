/** react-native-web gives a scroll view a transform, and hides its overflow while scrolling is off. */
function isInsideLockedScroller(element: Element | null): boolean {
  if (!element) {
    return false;
  }
  const { overflowY, transform } = getComputedStyle(element);
  return (
    (overflowY === 'hidden' && transform !== 'none') ||
    isInsideLockedScroller(element.parentElement)
  );
}

/** Chromium turns a touch into a scroll even after a list has switched scrolling off for a drag. */
function preventScrollDuringDrag(event: TouchEvent): void {
  if (
    event.cancelable &&
    event.target instanceof Element &&
    isInsideLockedScroller(event.target)
  ) {
    event.preventDefault();
  }
}

/** If a touch changes the screen, Chromium sends its click to whatever has appeared under the finger. */
function preventRetargetedClick({
  target,
  changedTouches: [touch],
}: TouchEvent): void {
  target?.addEventListener(
    'touchend',
    event => {
      const currentTarget = document.elementFromPoint(
        touch.clientX,
        touch.clientY,
      );
      if (
        event.cancelable &&
        target instanceof Element &&
        target.closest('[role]') !== currentTarget?.closest('[role]')
      ) {
        event.preventDefault();
      }
    },
    { once: true },
  );
}

/** Removes the ways in which Chromium's touch handling differs from a phone's. */
export function emulateNativeTouch(): void {
  document.addEventListener('touchstart', preventRetargetedClick, {
    capture: true,
  });
  document.addEventListener('touchmove', preventScrollDuringDrag, {
    passive: false,
  });
  // A long touch would open the context menu, which ends a hold.
  document.addEventListener('contextmenu', event => event.preventDefault());
}
