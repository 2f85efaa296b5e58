import { createContext, use, useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, type TextInput } from 'react-native';

/**
 * False while a browser's dialog is opening. Until then the menu or the dialog that it came from
 * would take the focus back.
 */
export const MayTakeFocus = createContext(true);

/** An input's `ref` and `autoFocus`, which waits for `MayTakeFocus`. */
export function useAutoFocus(outerRef: Ref<TextInput> | undefined, wanted = false) {
  const ref = useRef<TextInput>(null);
  const autoFocus = use(MayTakeFocus) && wanted;
  useImperativeHandle(outerRef, () => ref.current as TextInput, []);
  useEffect(() => {
    if (autoFocus && Platform.OS === 'web') ref.current?.focus();
  }, [autoFocus]);
  return { ref, autoFocus };
}
