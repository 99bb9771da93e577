import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { saveState } from '../../store/thunks/dataThunks';
import {
  enterBackground,
  recoverAfterBackground,
} from '../../store/thunks/recordingThunks';

/** Saves when the app leaves the foreground, and recovers the recording when it returns. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let isInBackground = false;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background' && !isInBackground) {
        isInBackground = true;
        dispatch(enterBackground());
      } else if (appState === 'active' && isInBackground) {
        isInBackground = false;
        dispatch(recoverAfterBackground());
      } else {
        dispatch(saveState());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
