import type { ReactElement } from 'react';

/** Horizontal pages, one per child. The pager fills its parent. */
export type PagerProps = {
  index: number;
  onIndexChange: (index: number) => void;
  isScrollEnabled?: boolean;
  children: ReactElement[];
};

/** The page fills its parent, and may play media at once. */
export type WebViewProps = {
  uri: string;
  label: string;
  headers?: Record<string, string>;
  onError: () => void;
};
