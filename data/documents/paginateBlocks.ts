import type { Html } from './html';

export interface Block {
  heightMm: number;
  content: Html;
  /** Precedes this block when it is the first of a page. */
  continuation?: Block;
}

/** Fills pages of `capacityMm` in order. A block is never split. */
export function paginateBlocks(blocks: Block[], capacityMm: number): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];
  let usedMm = Infinity;
  for (const block of blocks) {
    if (usedMm + block.heightMm > capacityMm) {
      page = block.continuation ? [block.continuation] : [];
      pages.push(page);
      usedMm = block.continuation?.heightMm ?? 0;
    }
    page.push(block);
    usedMm += block.heightMm;
  }
  return pages;
}
