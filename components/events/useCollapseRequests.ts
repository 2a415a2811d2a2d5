import {useCallback, useState} from 'react';

import type {RequestCollapse} from '../generic/useHeaderCollapse';

/** The header is collapsed while at least one request stands. */
export function useCollapseRequests() {
  const [requestCount, setRequestCount] = useState(0);
  const requestCollapse = useCallback<RequestCollapse>(() => {
    setRequestCount(count => count + 1);
    return () => setRequestCount(count => count - 1);
  }, []);
  return {isCollapsed: requestCount > 0, requestCollapse};
}
