import {
  type ComponentRef,
  createContext,
  type RefObject,
  useRef,
  useState,
} from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

type ScrollHandle = ComponentRef<typeof KeyboardAwareScrollView>;

const SCROLL_MARGIN = 8;

/** The mounted fields' views, by field name. */
export const FieldAnchorContext = createContext(new Map<string, View>());

export type FieldAnchors = {
  anchors: Map<string, View>;
  scrollRef: RefObject<ScrollHandle | null>;
  contentRef: RefObject<View | null>;
  /** Scrolls to the highest of the named fields. */
  scrollToFields: (names: string[]) => Promise<void>;
};

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

/** Focusing the first invalid input would miss the fields that have none, such as the photos. */
export function useFieldAnchors(): FieldAnchors {
  const [anchors] = useState(() => new Map<string, View>());
  const scrollRef = useRef<ScrollHandle>(null);
  const contentRef = useRef<View>(null);

  const scrollToFields = async (names: string[]): Promise<void> => {
    const content = contentRef.current;
    const views = names.flatMap(name => anchors.get(name) ?? []);
    if (content && views.length > 0) {
      const tops = await Promise.all(
        views.map(view => measureTop(view, content)),
      );
      scrollRef.current?.scrollTo({ y: Math.min(...tops) - SCROLL_MARGIN });
    }
  };

  return { anchors, scrollRef, contentRef, scrollToFields };
}
