import type { ReactElement, ReactNode } from 'react';
import clsx from 'clsx';
import { Dialog, Modal, ModalOverlay } from 'react-aria-components';

import styles from './Drawer.module.css';

interface DrawerProps {
  label: string;
  edge: 'left' | 'right';
  onClose(): void;
  children: ReactNode;
}

/** Shows a side panel above the page when the window has no room beside it. */
export function Drawer({
  label,
  edge,
  onClose,
  children,
}: DrawerProps): ReactElement {
  return (
    <ModalOverlay
      isOpen
      isDismissable
      onOpenChange={onClose}
      className={styles.overlay}
    >
      <Modal className={clsx(styles.drawer, styles[edge])}>
        <Dialog aria-label={label} className={styles.content}>
          {children}
        </Dialog>
      </Modal>
    </ModalOverlay>
  );
}
