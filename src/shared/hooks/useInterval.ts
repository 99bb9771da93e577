import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `onTick` every `intervalMs` while `isActive` is true. */
export function useInterval(
  onTick: () => void,
  intervalMs: number,
  isActive: boolean,
): void {
  const handleTick = useEffectEvent(onTick);
  useEffect(() => {
    const timer = isActive
      ? setInterval(() => handleTick(), intervalMs)
      : undefined;
    return () => clearInterval(timer);
  }, [intervalMs, isActive]);
}
