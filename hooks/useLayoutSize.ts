import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/domain/geometry';

/** Returns a view's size, which is null until it is measured, and its `onLayout` handler. */
export function useLayoutSize(): [size: Size | null, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen below another one can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return [size, updateSize];
}
