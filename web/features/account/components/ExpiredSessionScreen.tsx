import { type ReactElement, useEffect, useState } from 'react';
import { Dialog, Modal } from 'react-aria-components';

import { wipeInventory } from '@data/account/ownership';
import { useInventory } from '@data/hooks/useInventory';
import { Button } from '@web/components/Button';
import { useHasOpenDialog } from '@web/components/dialog/useDialog';
import { StandalonePage } from '@web/components/page/StandalonePage';
import { showErrorToast } from '@web/components/toast/showToast';

import { useReloadApp } from '../hooks/useReloadApp';
import { useUnsavedCount } from '../hooks/useUnsavedCount';
import styles from './SignIn.module.css';
import { SignInForm } from './SignInForm';

const TITLE = 'Sign in again';

/** Covers the app, which keeps its unsaved changes and open forms. Without either, the inventory is wiped. */
export function ExpiredSessionScreen(): ReactElement {
  const inventory = useInventory();
  const reloadApp = useReloadApp();
  const hasOpenDialog = useHasOpenDialog();
  const unsavedCount = useUnsavedCount();
  const [hasUnsavedWork] = useState(hasOpenDialog || unsavedCount > 0);
  const [email] = useState(inventory.metadata.account?.email);

  useEffect(() => {
    if (!hasUnsavedWork) {
      wipeInventory(inventory).catch(showErrorToast);
    }
  }, [hasUnsavedWork, inventory]);

  return (
    <Modal isOpen isKeyboardDismissDisabled className={styles.cover}>
      <Dialog aria-label={TITLE}>
        <StandalonePage>
          <SignInForm
            title={TITLE}
            message={
              hasUnsavedWork
                ? 'Your session has ended. Your changes are still in this tab: sign in to save them.'
                : 'Your session has ended.'
            }
            defaultEmail={email}
          >
            {hasUnsavedWork && (
              <Button
                variant="link"
                onPress={() =>
                  wipeInventory(inventory).then(reloadApp, showErrorToast)
                }
              >
                Discard my changes
              </Button>
            )}
          </SignInForm>
        </StandalonePage>
      </Dialog>
    </Modal>
  );
}
