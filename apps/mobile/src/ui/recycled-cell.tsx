import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

type RecycledCellProps = Pick<
  ComponentProps<typeof View>,
  'ref' | 'style' | 'onLayout' | 'children'
>;

/**
 * The `CellRendererComponent` of every FlashList whose data can shrink.
 *
 * FlashList binds each cell's `onLayout` to an index and throws when that index exceeds the data
 * (https://github.com/Shopify/flash-list/issues/2291).
 * Layout events are asynchronous, so one can arrive after the cell was recycled or unmounted.
 * This cell delivers it to the handler of the latest commit, or drops it after the unmount.
 */
export function RecycledCell({ ref, style, onLayout, children }: RecycledCellProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
