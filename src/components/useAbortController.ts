import { useEffect, useRef } from 'react';

interface AbortControls {
  /** Aborts the previous signal and returns a new one. */
  createSignal: () => AbortSignal;
  abortSignal: () => void;
}

/** Holds the signal of a component's current operation, and aborts it on unmount. */
export function useAbortController(): AbortControls {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    createSignal() {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortSignal: () => controllerRef.current?.abort(),
  };
}
