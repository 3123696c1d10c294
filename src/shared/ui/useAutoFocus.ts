import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { Platform, type TextInput } from 'react-native';

/** Android opens no keyboard for an input that is focused before the window of its modal is. */
const ANDROID_FOCUS_DELAY_MS = 250;

interface FocusProps {
  ref?: Ref<TextInput>;
  autoFocus?: boolean;
}

/** Returns the TextInput props with which `autoFocus` also opens the keyboard inside a modal. */
export function useAutoFocus({ ref, autoFocus = false }: FocusProps): FocusProps {
  const [input, setInput] = useState<TextInput | null>(null);
  const isDelayed = autoFocus && Platform.OS === 'android';
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input, [input]);

  useEffect(() => {
    if (!isDelayed) {
      return undefined;
    }
    const timer = setTimeout(() => input?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [input, isDelayed]);

  return { ref: setInput, autoFocus: autoFocus && !isDelayed };
}
