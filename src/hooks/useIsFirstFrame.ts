import { useEffect, useState } from 'react';

/** Unlike a deferred value, this is not postponed again by every store update. */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isFirstFrame;
}
