import { useRef } from 'react';

/** Returns a function that runs `task` unless an earlier one is pending, so a double tap acts once. */
export function useExclusiveTask(): (task: () => Promise<void>) => void {
  const isPendingRef = useRef(false);
  return task => {
    if (!isPendingRef.current) {
      isPendingRef.current = true;
      void task().finally(() => {
        isPendingRef.current = false;
      });
    }
  };
}
