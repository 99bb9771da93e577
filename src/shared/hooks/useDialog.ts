import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

export interface DialogState<Request> {
  /** Describes the open dialog. Null if none is open. */
  dialog: Request | null;
  openDialog(request: Request): void;
  closeDialog(): void;
}

export function useDialog<Request>(): DialogState<Request> {
  const [dialog, setDialog] = useState<Request | null>(null);
  const openDialog = useCallback((request: Request) => {
    Keyboard.dismiss();
    setDialog(request);
  }, []);
  const closeDialog = useCallback(() => setDialog(null), []);
  // A dialog whose action opens another screen is closed when the user returns.
  useFocusEffect(useCallback(() => closeDialog, [closeDialog]));
  return { dialog, openDialog, closeDialog };
}
