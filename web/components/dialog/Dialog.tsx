import { type ReactElement, type ReactNode, useState } from 'react';
import { mdiClose } from '@mdi/js';
import clsx from 'clsx';
import {
  Dialog as AriaDialog,
  Heading,
  Modal,
  ModalOverlay,
} from 'react-aria-components';

import { getErrorMessage } from '@data/errors';
import { useUnloadWarning } from '@web/hooks/useUnloadWarning';

import { Banner } from '../Banner';
import { Button, type ButtonVariant } from '../Button';
import styles from './Dialog.module.css';
import { CloseDialogContext, useCloseDialog } from './useDialog';

interface DialogProps {
  title: string;
  /** 440, 600, 880 or 1400 pixels wide at most. */
  size?: 'small' | 'medium' | 'large' | 'viewer';
  /** The main button. Enter in a field presses it. */
  confirm?: {
    label: string;
    onPress(): void;
    variant?: ButtonVariant;
    isPending?: boolean;
    isDisabled?: boolean;
  };
  /** Null hides the button. */
  cancelLabel?: string | null;
  /** Further buttons, between Cancel and the main button. */
  actions?: ReactNode;
  /** A failure to show above the buttons. */
  error?: unknown;
  /** Asks before the dialog or the tab closes. */
  isDirty?: boolean;
  /** Prevents closing, while work runs that cannot be cancelled. */
  isLocked?: boolean;
  children: ReactNode;
}

/** Open the component that renders this with `useOpenDialog`. */
export function Dialog({
  title,
  size = 'small',
  confirm,
  cancelLabel = 'Cancel',
  actions,
  error,
  isDirty = false,
  isLocked = false,
  children,
}: DialogProps): ReactElement {
  const closeDialog = useCloseDialog();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsAskingToDiscard(true) : closeDialog;
  useUnloadWarning(isDirty || isLocked);

  return (
    <ModalOverlay
      isOpen
      isKeyboardDismissDisabled={isLocked}
      onOpenChange={requestClose}
      className={styles.overlay}
    >
      <Modal className={clsx(styles.modal, styles[size])}>
        <AriaDialog className={styles.column}>
          <form
            className={styles.column}
            onSubmit={event => {
              event.preventDefault();
              if (!confirm?.isPending) {
                confirm?.onPress();
              }
            }}
          >
            <div className={styles.header}>
              <Heading slot="title" level={2}>
                {title}
              </Heading>
              <Button
                variant="plain"
                icon={mdiClose}
                aria-label="Close"
                isDisabled={isLocked}
                onPress={requestClose}
              />
            </div>
            <div className={styles.body}>{children}</div>
            {Boolean(error) && (
              <div className={styles.error}>
                <Banner tone="danger">{getErrorMessage(error)}</Banner>
              </div>
            )}
            <div className={styles.footer}>
              {cancelLabel && (
                <Button isDisabled={isLocked} onPress={requestClose}>
                  {cancelLabel}
                </Button>
              )}
              {actions}
              {confirm && (
                <Button
                  type="submit"
                  variant={confirm.variant ?? 'primary'}
                  isPending={confirm.isPending}
                  isDisabled={confirm.isDisabled}
                >
                  {confirm.label}
                </Button>
              )}
            </div>
          </form>
        </AriaDialog>
      </Modal>
      {isAskingToDiscard && (
        <CloseDialogContext value={() => setIsAskingToDiscard(false)}>
          <Dialog
            title="Discard your changes?"
            cancelLabel="Keep editing"
            confirm={{
              label: 'Discard changes',
              variant: 'danger',
              onPress: closeDialog,
            }}
          >
            <p>Your changes haven’t been saved.</p>
          </Dialog>
        </CloseDialogContext>
      )}
    </ModalOverlay>
  );
}
