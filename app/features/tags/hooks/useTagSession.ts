import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useLatestCallback } from '@app/hooks/useLatestCallback';
import type { NfcTag } from '@app/services/Nfc';
import { useServices } from '@app/services/useServices';

import {
  createTagProblem,
  describeTagError,
  type TagProblem,
} from '../tagProblems';

interface TagSessionOptions<Result> {
  /** The text of the iOS system sheet. */
  prompt: string;
  /** Runs while the tag is connected. */
  handleTag(tag: NfcTag): Promise<Result>;
  /** Runs after the session has ended, unless the component has unmounted. */
  onResult(result: Result): void;
}

export interface TagSession {
  isWaiting: boolean;
  problem: TagProblem | null;
  restartSession(): void;
}

/** Waits for one tag from mounting or `restartSession`. Unmounting cancels the wait. */
export function useTagSession<Result>(
  options: TagSessionOptions<Result>,
): TagSession {
  const { nfc, platform } = useServices();
  const { prompt } = options;
  const handleTag = useLatestCallback(options.handleTag);
  const onResult = useLatestCallback(options.onResult);
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<'waiting' | 'ended' | TagProblem>(
    'waiting',
  );
  const problem = typeof state === 'string' ? null : state;
  // On iOS, the screen reader reads the prompt from the system sheet.
  useAnnouncement(
    platform === 'android' && state === 'waiting' ? prompt : null,
  );

  const restartSession = useCallback(() => {
    setState('waiting');
    setAttemptCount(count => count + 1);
  }, []);

  useEffect(() => {
    let isCurrent = true;
    let isOpen = false;

    async function runSession(): Promise<void> {
      const availability = await nfc.getAvailability();
      if (!isCurrent) {
        return;
      }
      if (availability !== 'available') {
        setState(createTagProblem(availability));
        return;
      }
      isOpen = true;
      const result = await nfc.withTag(prompt, handleTag).finally(() => {
        isOpen = false;
      });
      if (isCurrent) {
        setState('ended');
        onResult(result);
      }
    }

    runSession().catch(error => isCurrent && setState(describeTagError(error)));
    return () => {
      isCurrent = false;
      if (isOpen) {
        void nfc.cancelSession();
      }
    };
  }, [attemptCount, nfc, prompt, handleTag, onResult]);

  useEffect(() => {
    if (problem?.code === 'disabled') {
      // The user is back from the system settings.
      const subscription = AppState.addEventListener(
        'change',
        status => status === 'active' && restartSession(),
      );
      return () => subscription.remove();
    }
  }, [problem, restartSession]);

  return { isWaiting: state === 'waiting', problem, restartSession };
}
