import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null until the view has a non-empty layout. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return [size, handleLayout];
}
