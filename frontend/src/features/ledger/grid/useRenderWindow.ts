import { useCallback, useState } from 'react';

interface AxisOptions {
  itemSize: number;
  viewportSize: number;
  /** The window moves by this many items, and extends at least as far beyond each edge. */
  batchSize: number;
  initialOffset?: number;
}

const getBatchIndex = (offset: number, batchLength: number) =>
  Math.floor(Math.max(offset, 0) / batchLength);

/** Virtualizes one axis of the grid: returns the slice to mount for the last `setOffset` value. */
export function useRenderWindow({
  itemSize,
  viewportSize,
  batchSize,
  initialOffset = 0,
}: AxisOptions) {
  const batchLength = itemSize * batchSize;
  const [batchIndex, setBatchIndex] = useState(getBatchIndex(initialOffset, batchLength));
  return {
    startIndex: Math.max(batchIndex - 1, 0) * batchSize,
    endIndex: (batchIndex + 2) * batchSize + Math.ceil(viewportSize / itemSize),
    setOffset: useCallback(
      (offset: number) => setBatchIndex(getBatchIndex(offset, batchLength)),
      [batchLength],
    ),
  };
}
