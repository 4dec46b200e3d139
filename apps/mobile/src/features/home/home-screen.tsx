import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { bookingsResource, newsResource, useResource, useSession } from '../../data/index.ts';
import {
  CardList,
  Column,
  RiverHeader,
  SavedDataState,
  Screen,
  size,
  space,
  Text,
  usePullToRefresh,
} from '../../ui/index.ts';
import { NextTickets } from '../trips/index.ts';
import { NewsCard, type NewsProps, NewsSheet } from './news.tsx';
import { useTexts } from './texts.ts';
import { Tiles } from './tiles.tsx';

/** `children` go above the tiles: something under way, such as a taxi ride. */
export function HomeScreen({ children }: { children?: ReactNode }): ReactElement {
  const t = useTexts();
  const { user } = useSession();
  const news = useResource(newsResource);
  const bookings = useResource(bookingsResource);
  const pull = usePullToRefresh(() => Promise.all([news.refresh(), bookings.refresh()]));
  const [opened, setOpened] = useState<NewsProps | null>(null);

  const header = (
    <>
      <RiverHeader>
        <Text color="quiet" numberOfLines={1}>
          {t('hello', { name: user?.name ?? '' })}
        </Text>
        <Text variant="title" level={1}>
          {t('title')}
        </Text>
      </RiverHeader>
      <Column gap="lg" style={[styles.column, styles.top]}>
        {children}
        <NextTickets />
        <Tiles />
        <Text variant="heading" level={2} style={styles.feedTitle}>
          {t('feed')}
        </Text>
      </Column>
    </>
  );

  return (
    <Screen scroll={false}>
      <CardList
        {...pull}
        data={news.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={styles.column}>
            <NewsCard item={item} index={index} onPress={() => setOpened({ item, index })} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.column}>
            <SavedDataState of={news}>
              <Text color="quiet">{t('noNews')}</Text>
            </SavedDataState>
          </View>
        }
        contentContainerStyle={styles.list}
      />
      {opened && <NewsSheet {...opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.xl },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
  top: { paddingTop: space.sm, paddingBottom: space.md },
  feedTitle: { marginTop: space.sm },
});
