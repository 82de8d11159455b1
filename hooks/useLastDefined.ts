import { useState } from 'react';

/** Returns `value`, or its last non-null value, so a closing screen can outlive its record. */
export function useLastDefined<Value extends object>(
  value: Value | null | undefined,
): Value | null {
  const [lastValue, setLastValue] = useState(value ?? null);
  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
