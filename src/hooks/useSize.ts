import { startTransition, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

type Size = { width: number; height: number } | undefined;

/** A view that is out of sight may measure as nothing, and then keeps the size that it had. */
const resizedTo = (width: number, height: number) => (size: Size) =>
  width > 0 && (width !== size?.width || height !== size.height) ? { width, height } : size;

/** The size of the view that gets `ref` and `onLayout`. */
export function useSize() {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>();
  // A browser reports no layout under a covered screen, but answers when it is asked.
  useEffect(() => {
    ref.current?.measure((_x, _y, width, height) =>
      startTransition(() => setSize(resizedTo(width, height))),
    );
  }, []);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize(resizedTo(layout.width, layout.height));
  return { size, ref, onLayout };
}
