import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export type SheetController = {
  isOpen: boolean;
  open: () => void;
  close: () => void;
  /** iOS cannot present a sheet, picker or screen while a sheet is closing, so `action` waits. */
  closeThen: (action: () => void) => void;
  /** Called by Sheet once it has left the screen. */
  handleClosed: () => void;
};

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);
  return useMemo(
    () => ({
      isOpen,
      open: () => {
        Keyboard.dismiss();
        setIsOpen(true);
      },
      close: () => setIsOpen(false),
      closeThen: action => {
        pendingAction.current = action;
        setIsOpen(false);
      },
      handleClosed: () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        action?.();
      },
    }),
    [isOpen],
  );
}
