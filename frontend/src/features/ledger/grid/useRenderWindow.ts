import { useState } from 'react';

/** The window moves by this many items, and extends at least as far beyond each edge. */
const BATCH_SIZE = 4;

export interface RenderWindow {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Virtualizes one axis of the grid: returns the items to mount for the reported scroll offset. */
export function useRenderWindow(itemSize: number, viewportSize: number, initialOffset = 0) {
  const getBatchIndex = (offset: number) => Math.floor(Math.max(offset, 0) / itemSize / BATCH_SIZE);
  const [batchIndex, setBatchIndex] = useState(getBatchIndex(initialOffset));
  const renderWindow: RenderWindow = {
    startIndex: Math.max(batchIndex - 1, 0) * BATCH_SIZE,
    endIndex: (batchIndex + 2) * BATCH_SIZE + Math.ceil(viewportSize / itemSize),
  };
  return [renderWindow, (offset: number) => setBatchIndex(getBatchIndex(offset))] as const;
}
