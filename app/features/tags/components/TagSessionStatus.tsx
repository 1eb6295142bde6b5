import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';

import type { TagSession } from '../hooks/useTagSession';
import { TagNotice } from './TagNotice';
import { TagRings } from './TagRings';

/** The rings of a waiting session, or its problem with the way out. */
export function TagSessionStatus({
  session,
}: {
  session: TagSession;
}): ReactElement {
  const { nfc } = useServices();
  const openSettings = useAction(() => nfc.openSettings());
  const { problem } = session;
  if (!problem) {
    return <TagRings isWaiting={session.isWaiting} />;
  }
  const isFailure = !['unavailable', 'disabled', 'cancelled'].includes(
    problem.code,
  );
  return (
    <>
      <TagNotice
        icon={isFailure ? 'alert-circle-outline' : 'cellphone-nfc-off'}
        color={isFailure ? 'danger' : 'gray'}
        title={problem.title}
        advice={problem.advice}
      />
      {problem.code === 'disabled' && (
        <Button label="Open Settings" onPress={openSettings.runAction} />
      )}
      {problem.code !== 'unavailable' && (
        <Button
          label="Try again"
          variant={problem.code === 'disabled' ? 'text' : 'primary'}
          onPress={session.restartSession}
        />
      )}
    </>
  );
}
