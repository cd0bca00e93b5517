import { useEffect, useRef } from 'react';

/** Merges the calls of the returned function into one at unmount. A later call runs at once. */
export function useDeferredUntilUnmount(callback: () => void): () => void {
  const isMountedRef = useRef(false);
  const isRequestedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (isRequestedRef.current) callback();
    };
  }, [callback]);

  return () => {
    isRequestedRef.current = true;
    if (!isMountedRef.current) callback();
  };
}
