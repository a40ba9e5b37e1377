import { View } from 'react-native';

import type { PagerProps, WebViewProps } from '../src/platform/views';

/** Renders the current page only. Swipe with `fireEvent(pager, 'indexChange', index)`. */
export function FakePager({ index, children }: PagerProps) {
  return <View testID="pager">{children[index]}</View>;
}

/** Fail it with `fireEvent(view, 'error')`. */
export function FakeWebView({ uri, label }: WebViewProps) {
  return <View testID={uri} aria-label={label} />;
}
