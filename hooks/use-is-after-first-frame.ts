import { useDeferredValue } from 'react';

/**
 * Returns false in a component's first render, and true in a background render that follows it.
 * A screen's transition starts only with its first frame, so costly work waits for this and does not delay the response.
 */
export const useIsAfterFirstFrame = () => useDeferredValue(true, false);
