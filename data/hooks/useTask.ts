import { useEffect, useRef, useState } from 'react';

import { getErrorMessage, UserError } from '@data/errors';

export interface TaskProgress {
  label: string;
  fraction: number;
}

interface TaskContext {
  reportProgress(label: string, fraction: number): void;
  /** Aborts on `cancelTask` and when the component unmounts. */
  signal: AbortSignal;
}

export interface Task {
  /** Never rejects. Does nothing while an earlier call is pending. */
  runTask(
    label: string,
    perform: (context: TaskContext) => Promise<void>,
  ): Promise<void>;
  cancelTask(): void;
  /** Null while nothing runs. */
  progress: TaskProgress | null;
  /** The last run's failure, in the user's words. */
  errorMessage: string | null;
}

/** Runs one long operation at a time and exposes its progress and its failure. */
export function useTask(): Task {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportProgress(label: string, exactFraction: number): void {
    const fraction = Math.floor(exactFraction * 100) / 100;
    setProgress(current =>
      current?.label === label && current.fraction === fraction
        ? current
        : { label, fraction },
    );
  }

  async function runTask(
    label: string,
    perform: (context: TaskContext) => Promise<void>,
  ): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    setErrorMessage(null);
    reportProgress(label, 0);
    try {
      await perform({ reportProgress, signal: controller.signal });
    } catch (error) {
      if (!controller.signal.aborted) {
        if (!(error instanceof UserError)) {
          console.warn(`Task failed with label "${label}"`, error);
        }
        setErrorMessage(getErrorMessage(error));
      }
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return {
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
    progress,
    errorMessage,
  };
}
