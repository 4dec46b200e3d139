import type { Booking } from '@river-ferry/contract/bookings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Row, size, space, Text } from '../../ui/index.ts';
import { BoardingPass } from './boarding-pass.tsx';
import { useTexts } from './texts.ts';

interface PassPagerProps {
  booking: Booking;
  index: number;
  onTurn: (index: number) => void;
}

/** The party's passes side by side, turned by a swipe or by the arrows. */
export function PassPager({ booking, index, onTurn }: PassPagerProps): ReactElement {
  const { tickets } = booking;
  const t = useTexts();
  const pager = useRef<ScrollView>(null);
  const width = Math.min(size.column, useWindowDimensions().width);

  function turnTo(page: number): void {
    onTurn(page);
    pager.current?.scrollTo({ x: page * width, animated: false });
  }

  return (
    <View style={styles.fullWidth}>
      {tickets.length > 1 && (
        <Row justify="center" style={styles.arrows}>
          <IconButton
            label={t('previous')}
            icon={ChevronLeft}
            repeats
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text variant="label" aria-live="polite" tabular>
            {t('position', { position: index + 1, total: tickets.length })}
          </Text>
          <IconButton
            label={t('next')}
            icon={ChevronRight}
            repeats
            disabled={index === tickets.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        </Row>
      )}
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={tickets.length > 1 ? 0 : -1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() => turnTo(index)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          // A screen that another one covers has no width on the web.
          const page = Math.round(contentOffset.x / width);
          if (layoutMeasurement.width > 0 && tickets[page]) onTurn(page);
        }}
      >
        {tickets.map((ticket, page) => (
          <View key={ticket.id} aria-hidden={page !== index} style={[styles.page, { width }]}>
            <BoardingPass booking={booking} ticket={ticket} drawsQr={Math.abs(page - index) <= 1} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -space.lg, marginBottom: -space.lg },
  arrows: { marginTop: -space.sm },
  page: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
