import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';

// A layout event can arrive after the list has shrunk, and FlashList then throws on the cell's old index.
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => void (handler.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handler.current?.(event)} />;
}

/** New items at the top, such as new search results, should show rather than be scrolled past. */
const FOLLOW_NO_ITEM = { disabled: true };

/** A long, recycling list that fills the rest of its screen. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  // FlashList reckons what is in view as if it stood at the top of its parent.
  return (
    <View style={styles.fill}>
      <FlashList
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={FOLLOW_NO_ITEM}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
