import type { NewsItem } from '@river-ferry/contract/news';
import { onOwnClock } from '@river-ferry/domain/time';
import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormat, useLanguage } from '../../i18n/index.ts';
import { serverUrl } from '../../platform/server-url.ts';
import { Badge, Card, Column, Row, radius, Sheet, space, Text, useIsTextLarge } from '../../ui/index.ts';
import { NewsPicture } from './news-picture.tsx';
import { useTexts } from './texts.ts';

export interface NewsProps {
  item: NewsItem;
  /** Its place in the feed, so that neighbours get different drawings. */
  index: number;
}

function useWords({ title, body, titleEn, bodyEn }: NewsItem): { title: string; body: string } {
  return useLanguage() === 'en' ? { title: titleEn || title, body: bodyEn || body } : { title, body };
}

/** The drawing lies under the item's own picture, and so also stands in while that loads or if it can't. */
function Picture({ item, index, style }: NewsProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const uri = item.imageUrl?.startsWith('/') ? serverUrl + item.imageUrl : item.imageUrl;
  return (
    <View aria-hidden style={[styles.picture, style]}>
      <NewsPicture variant={index} />
      {uri ? <Image source={{ uri }} alt="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

function Dateline({ item }: { item: NewsItem }): ReactElement {
  const t = useTexts();
  return (
    <Row wrap>
      <Badge label={t(item.kind)} tone={item.kind === 'offer' ? 'warn' : 'info'} />
      <Text variant="caption" color="quiet">
        {useFormat().date(onOwnClock(item.publishedAt), 'dayMonth')}
      </Text>
    </Row>
  );
}

export function NewsCard({ item, index, onPress }: NewsProps & { onPress: () => void }): ReactElement {
  const { title, body } = useWords(item);
  const isLarge = useIsTextLarge();
  return (
    <Card onPress={onPress} style={styles.card}>
      {!isLarge && <Picture item={item} index={index} style={styles.thumbnail} />}
      <Column gap="xs" grow>
        <Dateline item={item} />
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" color="quiet" numberOfLines={2}>
          {body}
        </Text>
      </Column>
    </Card>
  );
}

export function NewsSheet({ item, index, onClose }: NewsProps & { onClose: () => void }): ReactElement {
  const { title, body } = useWords(item);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Picture item={item} index={index} style={styles.wide} />
      <Dateline item={item} />
      <Text selectable>{body}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: space.md },
  picture: { overflow: 'hidden', borderRadius: radius.control },
  thumbnail: { width: 88, height: 96 },
  wide: { height: 160 },
});
