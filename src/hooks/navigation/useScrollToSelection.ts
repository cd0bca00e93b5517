import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';

interface ScrollToSelection<Value> {
  rowRef: RefObject<ScrollView | null>;
  recordItemLayout: (itemValue: Value, event: LayoutChangeEvent) => void;
}

/** Centres the item with `value` in a horizontal ScrollView that spans the screen. */
export function useScrollToSelection<Value extends string>(value: Value): ScrollToSelection<Value> {
  const { width: rowWidth } = useWindowDimensions();
  const rowRef = useRef<ScrollView>(null);
  // Layouts and scroll offsets are both measured from the left, also in a right-to-left layout.
  const itemCenters = useRef(new Map<Value, number>());

  function scrollToSelectedItem(): void {
    const center = itemCenters.current.get(value);
    if (center !== undefined) rowRef.current?.scrollTo({ x: Math.max(0, center - rowWidth / 2) });
  }

  function recordItemLayout(
    itemValue: Value,
    { nativeEvent: { layout } }: LayoutChangeEvent,
  ): void {
    itemCenters.current.set(itemValue, layout.x + layout.width / 2);
    if (itemValue === value) scrollToSelectedItem();
  }

  const handleValueChange = useEffectEvent(scrollToSelectedItem);
  useEffect(() => handleValueChange(), [value]);

  return { rowRef, recordItemLayout };
}
