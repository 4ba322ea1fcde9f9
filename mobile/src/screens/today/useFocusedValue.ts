import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds `value` still while the tab is hidden, so that edits elsewhere recompute nothing here. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) {
    setFocusedValue(value);
  }
  return focusedValue;
}
