import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Animated, Platform, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tw } from '../../constants/theme';
import { Text } from './Text';
import type { SheetController } from './useSheet';
import { useSwipeDown } from './useSwipeDown';

const ANIMATION_DURATION_MS = 220;
const TOP_GAP = 24;
/** On iOS, onModalHide precedes the native dismissal, during which nothing can be presented. */
const CLOSED_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export type SheetProps = PropsWithChildren<{
  sheet: SheetController;
  title: string;
  /** Shown above the title, such as an IconCircle. */
  illustration?: ReactNode;
  /** Shown at the end of the title's line, such as Reset. */
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to the content, for a search field over a list. */
  isFullHeight?: boolean;
}>;

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet({
  sheet,
  title,
  illustration,
  headerAction,
  footer,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const swipe = useSwipeDown(sheet.close);
  const duration = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  return (
    <Modal
      aria-label={title}
      isVisible={sheet.isOpen}
      onBackButtonPress={sheet.close}
      onModalWillShow={() => swipe.offset.setValue(0)}
      {...{ [CLOSED_EVENT_NAME]: sheet.handleClosed }}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionOutTiming={duration}
      customBackdrop={
        <Pressable
          role="button"
          aria-label={`Close ${title}`}
          onPress={sheet.close}
          style={tw`flex-1 bg-scrim`}
        />
      }
      backdropOpacity={1}
      statusBarTranslucent
      style={tw`m-0`}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[tw`flex-1 justify-end`, { paddingTop: insets.top + TOP_GAP }]}
      >
        <Animated.View
          onAccessibilityEscape={sheet.close}
          style={[
            tw`shrink rounded-t-sheet border border-b-0 border-border bg-sheet`,
            isFullHeight && tw`grow`,
            {
              paddingBottom: Math.max(insets.bottom, 16),
              transform: [{ translateY: swipe.offset }],
            },
          ]}
        >
          <View {...swipe.handlers} style={tw`gap-3 px-margin pb-3 pt-2`}>
            <View
              style={tw`mb-1 h-1 w-10 self-center rounded-full bg-border-strong`}
            />
            {illustration}
            <View style={tw`flex-row items-center justify-between gap-3`}>
              <Text role="heading" variant="section" style={tw`shrink`}>
                {title}
              </Text>
              {headerAction}
            </View>
          </View>
          {isFullHeight ? (
            <View style={tw`flex-1 gap-3 px-margin`}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={tw`grow-0`}
              contentContainerStyle={tw`gap-4 px-margin pb-1`}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={tw`gap-2 px-margin pt-4`}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
