import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePlatform } from '../../platform/PlatformContext';

/** The native flag is not reference-counted, so it follows screen focus and not mounting. */
export function useKeepAwake(): void {
  const { keepAwake } = usePlatform();
  useFocusEffect(
    useCallback(() => {
      keepAwake.setActive(true);
      return () => keepAwake.setActive(false);
    }, [keepAwake]),
  );
}
