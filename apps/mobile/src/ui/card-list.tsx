import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { space } from './tokens.ts';

const CONTENT: ViewStyle = { padding: space.lg, paddingTop: space.sm };

function Gap(): ReactElement {
  return <View style={{ height: space.md }} />;
}

/** A list of cards that fills a `<Screen scroll={false}>`. A card added at the top comes into view. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
