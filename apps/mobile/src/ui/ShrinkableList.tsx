import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

function Cell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number; ref?: Ref<View> }): ReactNode {
  const itemCountRef = use(ItemCountContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (index < itemCountRef.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/**
 * A `FlashList` whose `data` may get shorter. The library throws when a layout event arrives for an
 * index that `data` has lost: https://github.com/Shopify/flash-list/issues/2291
 */
export function ShrinkableList<Item>(props: FlashListProps<Item>): ReactNode {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList {...props} CellRendererComponent={Cell} />
    </ItemCountContext>
  );
}
