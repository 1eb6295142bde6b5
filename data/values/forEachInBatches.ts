import { yieldToEventLoop } from './yieldToEventLoop';

const BATCH_SIZE = 1_000;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Yields to the event loop between batches, so that a screen can draw the progress. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      onProgress?.(start / items.length);
      await yieldToEventLoop();
    }
    items.slice(start, start + BATCH_SIZE).forEach(item => processItem(item));
  }
}
