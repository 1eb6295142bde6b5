/** Resolves after pending input, drawing and network work have had a turn. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
