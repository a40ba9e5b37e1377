import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../views';

export function Pager({
  index,
  onIndexChange,
  isScrollEnabled = true,
  children,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(index);
  const visibleIndex = useRef(index);

  useEffect(() => {
    if (index !== visibleIndex.current) {
      pagerRef.current?.setPageWithoutAnimation(index);
    }
  }, [index]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      scrollEnabled={isScrollEnabled}
      onPageSelected={({ nativeEvent }) => {
        visibleIndex.current = nativeEvent.position;
        onIndexChange(nativeEvent.position);
      }}
      style={StyleSheet.absoluteFill}
    >
      {children.map(child => (
        // Android needs a native view for each page.
        <View key={child.key} collapsable={false}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}
