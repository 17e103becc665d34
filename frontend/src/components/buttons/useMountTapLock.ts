import { useEffect, useState } from 'react';

/** Longer than the interval of a double tap. */
export const MOUNT_TAP_LOCK_MS = 500;

/**
 * True for a moment after mounting. A button that appears where the user has just tapped stays
 * disabled meanwhile, so that the second tap of a double tap cannot press it unseen.
 */
export function useMountTapLock(): boolean {
  const [isLocked, setIsLocked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsLocked(false), MOUNT_TAP_LOCK_MS);
    return () => clearTimeout(timer);
  }, []);
  return isLocked;
}
