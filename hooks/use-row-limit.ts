import { useState } from 'react';

/** Holds the limit of a list's query. Each read starts from the top, so doubling keeps the work of scrolling linear. */
export function useRowLimit(initialLimit: number) {
  const [limit, setLimit] = useState(initialLimit);
  return { limit, raiseLimit: () => setLimit(limit * 2) };
}
