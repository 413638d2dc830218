import {useRef, useState} from 'react';
import {isRequestError} from '../api/errors';

interface PendingAction {
  isPending: boolean;
  runAction(): Promise<void>;
}

/**
 * Wraps `action` so that calls are ignored while its promise is pending. A
 * failed request is not rethrown, because its mutation has already shown it.
 */
export const usePendingAction = (action: () => unknown): PendingAction => {
  // A ref, because two taps can arrive before React renders the state change.
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const runAction = async (): Promise<void> => {
    const result = isRunning.current ? undefined : action();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      if (!isRequestError(error)) {
        throw error;
      }
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  };
  return {isPending, runAction};
};
