import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOpenForResult } from '@app/navigation/results';
import { ThingLimitError } from '@data/errors';

interface ThingLimitGuard {
  /** Set while the latest write stands refused by the plan's limit. */
  limitError: ThingLimitError | null;
  /**
   * Runs `write`. At the limit it opens Plans, and tries once more when Plans
   * closes. Resolves with whether the write succeeded.
   */
  writeWithinLimit(write: () => Promise<unknown>): Promise<boolean>;
}

export function useThingLimitGuard(): ThingLimitGuard {
  const openForResult = useOpenForResult();
  const [limitError, setLimitError] = useState<ThingLimitError | null>(null);

  async function tryWrite(write: () => Promise<unknown>): Promise<boolean> {
    try {
      await write();
      setLimitError(null);
      return true;
    } catch (error) {
      if (!(error instanceof ThingLimitError)) {
        throw error;
      }
      setLimitError(error);
      return false;
    }
  }

  async function writeWithinLimit(
    write: () => Promise<unknown>,
  ): Promise<boolean> {
    if (await tryWrite(write)) {
      return true;
    }
    Keyboard.dismiss();
    await openForResult('Plans', { reason: 'thingLimit' });
    return tryWrite(write);
  }

  return { limitError, writeWithinLimit };
}
