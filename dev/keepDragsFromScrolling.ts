function isInsideLockedScroller(element: Element | null): boolean {
  return (
    element !== null &&
    (getComputedStyle(element).touchAction === 'none' ||
      isInsideLockedScroller(element.parentElement))
  );
}

/** Chromium turns a touch into a scroll even after a list has switched scrolling off for a drag. */
export function keepDragsFromScrolling(): void {
  document.addEventListener(
    'touchmove',
    event => {
      if (
        event.cancelable &&
        event.target instanceof Element &&
        isInsideLockedScroller(event.target)
      ) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
  // A long touch would open the context menu, which ends a hold.
  document.addEventListener('contextmenu', event => event.preventDefault());
}
