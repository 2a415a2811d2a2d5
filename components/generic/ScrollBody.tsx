import {
  createContext,
  useCallback,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {SCREEN_MARGIN} from '../../stylesheets/metrics';
import {useHeaderCollapseOnScroll} from './useHeaderCollapse';

/** The space below a revealed field. More would push out the row above it. */
const REVEAL_MARGIN = 24;

type FieldRef = RefObject<View | null>;

/** Scrolls a field into view, and keeps it there when the keyboard opens. */
export const RevealFieldContext = createContext<(field: FieldRef) => void>(
  () => undefined,
);

interface ScrollBodyProps {
  /** A change of this value scrolls to the top. */
  resetKey?: string;
  children: ReactNode;
}

/** The scrolling content of a screen, with its margins and spacing. */
export function ScrollBody({resetKey, children}: ScrollBodyProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({offset: 0, height: 0});
  const activeField = useRef<FieldRef | null>(null);
  const collapseHeader = useHeaderCollapseOnScroll();

  // A layout effect, so that a field which gets the focus is revealed after it.
  useLayoutEffect(() => {
    if (viewport.current.offset !== 0) {
      viewport.current.offset = 0;
      scrollView.current?.scrollTo({y: 0, animated: false});
    }
  }, [resetKey]);

  const revealField = useCallback((field: FieldRef) => {
    activeField.current = field;
    if (!content.current) {
      return;
    }
    field.current?.measureLayout(content.current, (_x, top, _width, height) => {
      const {offset, height: viewportHeight} = viewport.current;
      const minOffset = top + height + REVEAL_MARGIN - viewportHeight;
      const maxOffset = Math.max(0, top - SCREEN_MARGIN);
      const y = Math.min(maxOffset, Math.max(minOffset, offset));
      if (viewportHeight > 0 && y !== offset) {
        scrollView.current?.scrollTo({y, animated: false});
      }
    });
  }, []);

  function handleHeightChange(height: number) {
    const hasShrunk = height < viewport.current.height;
    viewport.current.height = height;
    if (hasShrunk && activeField.current) {
      revealField(activeField.current);
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      // Above 16, Android drops scroll events, and can drop the last one.
      scrollEventThrottle={16}
      onLayout={event => handleHeightChange(event.nativeEvent.layout.height)}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        collapseHeader(event);
      }}>
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, padding: SCREEN_MARGIN, paddingBottom: 72},
});
