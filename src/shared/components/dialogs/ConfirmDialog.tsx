import type { ReactElement } from 'react';
import { useLocalizer } from '../../i18n/LanguageContext';
import type { LeaveGuard } from '../../navigation/useLeaveGuard';
import { Button } from '../buttons/Button';
import { ThemedText } from '../display/ThemedText';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends DialogProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  children,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <>
          <Button
            isGrowing
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={dialogProps.onClose}
          />
          <Button
            isGrowing
            variant="danger"
            label={confirmLabel}
            onPress={onConfirm}
          />
        </>
      }
    >
      <ThemedText color="textSecondary">{message}</ThemedText>
      {children}
    </Dialog>
  );
}

export function DiscardDialog({
  leaveGuard,
}: {
  leaveGuard: LeaveGuard;
}): ReactElement {
  const { t } = useLocalizer();
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={leaveGuard.confirmLeave}
      onClose={leaveGuard.cancelLeave}
    />
  );
}
