import { useFocusEffect } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, tw } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 4000;
/** Leaves a screen reader's user time to reach the action. */
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears the tab bar with its raised button. */
const MIN_BOTTOM_OFFSET = 108;
const BAR_GAP = 12;

export type ToastContent = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

const ToastContext = createContext<(content: ToastContent) => void>(() => {
  throw new Error('useShowToast requires a ToastProvider');
});

/** A toast appears under an open sheet, so a sheet shows its own errors with ErrorText. */
export function useShowToast(): (content: ToastContent) => void {
  return useContext(ToastContext);
}

type Clearance = { height: number };

const ClearancesContext = createContext<Dispatch<SetStateAction<Clearance[]>>>(
  () => {
    throw new Error('useToastClearance requires a ToastProvider');
  },
);

/** Keeps toasts above a bar of `height` at the bottom edge, while its screen is focused. */
export function useToastClearance(height: number): void {
  const setClearances = useContext(ClearancesContext);
  useFocusEffect(
    useCallback(() => {
      const clearance = { height };
      setClearances(current => [...current, clearance]);
      return () =>
        setClearances(current => current.filter(other => other !== clearance));
    }, [height, setClearances]),
  );
}

type ToastProps = {
  content: ToastContent;
  clearances: Clearance[];
  onDismiss: () => void;
};

function Toast({ content, clearances, onDismiss }: ToastProps): ReactElement {
  const { message, isError, action } = content;
  const insets = useSafeAreaInsets();
  const bottom = Math.max(
    insets.bottom + MIN_BOTTOM_OFFSET,
    ...clearances.map(({ height }) => height + BAR_GAP),
  );
  useAnnouncement(message);
  return (
    <View
      role="status"
      pointerEvents={action ? 'box-none' : 'none'}
      style={[
        tw`absolute inset-x-margin min-h-13 flex-row items-center gap-2.5 rounded-card border border-border-strong bg-surface-selected px-4 py-2.5`,
        { bottom, boxShadow: `0 6px 24px ${colors.background}` },
      ]}
    >
      <Icon
        glyph={isError ? CircleAlert : CircleCheck}
        color={isError ? 'danger' : 'success'}
      />
      <Text style={tw`flex-1 font-strong text-[14px] leading-[19px]`}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [clearances, setClearances] = useState<Clearance[]>([]);
  useEffect(() => {
    if (content) {
      const duration = content.action
        ? ACTION_TOAST_DURATION_MS
        : TOAST_DURATION_MS;
      const timer = setTimeout(() => setContent(null), duration);
      return () => clearTimeout(timer);
    }
  }, [content]);
  return (
    <ToastContext value={setContent}>
      <ClearancesContext value={setClearances}>{children}</ClearancesContext>
      {content && (
        <Toast
          content={content}
          clearances={clearances}
          onDismiss={() => setContent(null)}
        />
      )}
    </ToastContext>
  );
}
