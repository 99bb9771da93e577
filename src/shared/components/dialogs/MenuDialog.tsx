import type { ReactElement } from 'react';
import { useLocalizer } from '../../i18n/LanguageContext';
import { Button } from '../buttons/Button';
import { RowGroup } from '../layout/Card';
import { Dialog, type DialogProps } from './Dialog';

/** A dialog whose only action is to close it. */
export function InfoDialog(
  props: DialogProps & { hasOwnScrolling?: boolean },
): ReactElement {
  const { t } = useLocalizer();
  return (
    <Dialog
      {...props}
      actions={
        <Button
          isGrowing
          variant="secondary"
          label={t('common.close')}
          onPress={props.onClose}
        />
      }
    />
  );
}

/** A dialog whose children are `ActionRow`s. */
export function MenuDialog({
  children,
  ...dialogProps
}: DialogProps): ReactElement {
  return (
    <InfoDialog {...dialogProps}>
      <RowGroup>{children}</RowGroup>
    </InfoDialog>
  );
}
