import { type ReactElement, useLayoutEffect, useRef } from 'react';

import type { PagerProps } from '../../src/platform/views';

function getVisibleIndex(element: HTMLElement): number {
  return Math.round(element.scrollLeft / element.clientWidth);
}

export function PreviewPager({
  index,
  onIndexChange,
  isScrollEnabled = true,
  children,
}: PagerProps): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (scroller && getVisibleIndex(scroller) !== index) {
      scroller.scrollLeft = index * scroller.clientWidth;
    }
  }, [index]);
  return (
    <div
      ref={scrollerRef}
      tabIndex={0}
      onScroll={({ currentTarget }) => {
        // A hidden screen has no width.
        if (currentTarget.clientWidth > 0) {
          onIndexChange(getVisibleIndex(currentTarget));
        }
      }}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        overflow: isScrollEnabled ? 'auto hidden' : 'hidden',
        scrollSnapType: 'x mandatory',
        scrollbarWidth: 'none',
        outline: 'none',
      }}
    >
      {children.map(child => (
        <div
          key={child.key}
          style={{
            display: 'flex',
            flex: '0 0 100%',
            scrollSnapAlign: 'start',
          }}
        >
          {child}
        </div>
      ))}
    </div>
  );
}
