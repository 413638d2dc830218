import {type RefObject, useCallback, useRef} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';
import {spacing} from '../../../theme';

interface ScrollReveal {
  scrollProps: ScrollViewProps & {ref: RefObject<ScrollView | null>};
  /** For a view that starts at the top of the scrolled content and contains every revealed view. */
  contentRef: RefObject<View | null>;
  /** Pass null to stop keeping the last view in sight. */
  revealView(view: View | null): void;
}

/** Keeps one view in sight, also when the keyboard shrinks the viewport, and scrolls to an id appended to `itemIds`. */
export const useScrollReveal = (itemIds: readonly string[]): ScrollReveal => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealedView = useRef<View>(null);
  const viewport = useRef({offsetY: 0, height: 0});
  const laidOutIds = useRef(itemIds);

  const revealView = useCallback((view: View | null) => {
    revealedView.current = view;
    if (!view || !contentRef.current) {
      return;
    }
    view.measureLayout(contentRef.current, (_left, top, _width, viewHeight) => {
      const {offsetY, height} = viewport.current;
      const y = Math.min(
        Math.max(offsetY, top + viewHeight + spacing.md - height),
        top,
      );
      if (y !== offsetY) {
        scrollRef.current?.scrollTo({y});
      }
    });
  }, []);

  return {
    contentRef,
    revealView,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onContentSizeChange: () => {
        const lastId = itemIds.at(-1);
        if (lastId && !laidOutIds.current.includes(lastId)) {
          scrollRef.current?.scrollToEnd({animated: false});
        }
        laidOutIds.current = itemIds;
      },
      onScroll: ({nativeEvent}) => {
        viewport.current.offsetY = nativeEvent.contentOffset.y;
      },
      onLayout: ({nativeEvent}) => {
        const hasShrunk = nativeEvent.layout.height < viewport.current.height;
        viewport.current.height = nativeEvent.layout.height;
        if (hasShrunk) {
          revealView(revealedView.current);
        }
      },
    },
  };
};
