import {createContext, useContext, useEffect, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

/**
 * More than the height that a header gives up. Collapsing can reduce the scroll
 * offset by that height, and an offset of zero would expand the header again.
 */
const COLLAPSE_OFFSET = 140;

/** Collapses the header until the returned function is called. */
export type RequestCollapse = () => () => void;

/** Null where no header collapses, and in a tab that is not shown. */
export const HeaderCollapseContext = createContext<RequestCollapse | null>(
  null,
);

/** Keeps the header above the caller collapsed while `isRequested`. */
export function useHeaderCollapse(isRequested: boolean) {
  const requestCollapse = useContext(HeaderCollapseContext);
  useEffect(
    () => (isRequested ? requestCollapse?.() : undefined),
    [isRequested, requestCollapse],
  );
}

/** Returns the `onScroll` handler of a list that collapses the header. */
export function useHeaderCollapseOnScroll() {
  const [isScrolled, setIsScrolled] = useState(false);
  useHeaderCollapse(isScrolled);
  return function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = event.nativeEvent.contentOffset.y;
    setIsScrolled(offset > (isScrolled ? 0 : COLLAPSE_OFFSET));
  };
}
