import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './tokens.ts';

const CONTENT: ViewStyle = { padding: space.lg, paddingTop: space.sm };

/** A row's size is reported some time after it is measured, and FlashList throws if the list has shrunk meanwhile. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

/** Draws only the rows in view. One that is added at the top comes into view. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  // Behind another screen every row measures nothing, which can leave the list blank for good. New rows wait until it is seen.
  const seen = useRef(props.data);
  if (useIsFocused()) seen.current = props.data;
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      data={seen.current}
    />
  );
}

function Gap(): ReactElement {
  return <View style={{ height: space.md }} />;
}

/** A list of cards that fills a `<Screen scroll={false}>`. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  return <List ItemSeparatorComponent={Gap} contentContainerStyle={CONTENT} {...props} />;
}
