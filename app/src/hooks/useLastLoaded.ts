import { useState } from 'react';

/** The value, or the last one that there was. A form keeps its input when its data is withdrawn. */
export function useLastLoaded<Value>(value: Value | undefined): Value | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) {
    setLast(value);
  }
  return value ?? last;
}
