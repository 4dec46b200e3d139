import { berthIds, type Cell, type Deck } from '@river-ferry/domain/layout';
import { sumOf } from '@river-ferry/domain/money';
import { type KeyboardEvent, memo, type ReactElement, useCallback, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles, Row, radius, size, space, Text, Touchable } from '../../ui/index.ts';
import { useTicketWords } from '../ticket/index.ts';
import { BERTHS_ABREAST, neighbourOf, placeIdsOn, type Step } from './deck-grid.ts';
import { HULL_SIDE, Hull } from './hull.tsx';
import { type PlaceLook, PlaceMark } from './place-mark.tsx';
import { useTexts } from './texts.ts';

const ARROWS: Record<string, Step> = { ArrowLeft: 'left', ArrowRight: 'right', ArrowUp: 'up', ArrowDown: 'down' };
const AISLE = 24;
const LARGEST_SEAT = 52;
const BERTH_WIDTH = 60;
const CABIN_WALLS = 2 * (space.xs + 1);
const CABIN_WIDTH = BERTHS_ABREAST * BERTH_WIDTH + CABIN_WALLS;

interface PlaceProps {
  placeId: string;
  look: PlaceLook;
  width: number;
  /** Its number in the cabin, if it is a berth. */
  berth?: number;
  /** What a screen reader adds to its name. */
  detail?: string;
  isTabStop: boolean;
  onPress: (placeId: string) => void;
  register: (placeId: string, view: View | null) => void;
}

/** Memoized on plain values, so that a change to one place redraws that place alone. */
const Place = memo(function Place(props: PlaceProps): ReactElement {
  const { placeId, look, width, berth, detail, isTabStop, onPress, register } = props;
  const t = useTexts();
  const words = useTicketWords();
  const styles = useStyles();
  const focus = { ref: (view: View | null) => register(placeId, view), tabIndex: isTabStop ? 0 : -1 } as const;
  return (
    <Touchable
      {...focus}
      role="checkbox"
      aria-checked={look === 'chosen'}
      aria-label={[words.place(placeId), t(look).toLowerCase(), detail].filter(Boolean).join(', ')}
      disabled={look === 'held' || look === 'sold'}
      onPress={() => onPress(placeId)}
      style={[styles.place, { width, height: berth ? size.touch : width + 2 }]}
    >
      <PlaceMark look={look} label={berth ? String(berth) : placeId} isBerth={berth !== undefined} />
    </Touchable>
  );
});

function widthOf(cells: readonly Cell[], seat: number): number {
  const widths = { seat, gap: seat, aisle: AISLE, cabin: CABIN_WIDTH };
  return sumOf(cells, (cell) => widths[cell.kind]);
}

/** Seats shrink to fit the screen, but never below what a thumb can hit: a wider deck scrolls sideways. */
function measure({ rows }: Deck, room: number): { seat: number; width: number } {
  const widest = (seat: number): number => Math.max(...rows.map((cells) => widthOf(cells, seat))) + 2 * HULL_SIDE;
  let seat = LARGEST_SEAT;
  while (seat > size.touch && widest(seat) > room) seat -= 1;
  return { seat, width: Math.max(widest(seat), 4 * size.touch) };
}

interface DeckPlanProps {
  deck: Deck;
  lookOf: (placeId: string) => PlaceLook;
  /** Must keep its identity between renders. */
  onPress: (placeId: string) => void;
}

/** For a keyboard the whole plan is one tab stop, and the arrows move inside it. */
export function DeckPlan({ deck, lookOf, onPress }: DeckPlanProps): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  const { seat, width } = measure(deck, Math.min(size.column, useWindowDimensions().width) - 2 * space.sm);
  const views = useRef(new Map<string, View | null>());
  const register = useCallback((placeId: string, view: View | null) => void views.current.set(placeId, view), []);
  const [lastVisited, setLastVisited] = useState<string>();
  const isOpen = (placeId: string): boolean => lookOf(placeId) === 'free' || lookOf(placeId) === 'chosen';
  const tabStop = lastVisited && isOpen(lastVisited) ? lastVisited : placeIdsOn(deck).find(isOpen);

  const keyboard = {
    onKeyDown(event: KeyboardEvent<unknown>): void {
      const step = ARROWS[event.key];
      const [from] = [...views.current].find(([, view]) => Object.is(view, event.target)) ?? [];
      if (!step || !from) return;
      event.preventDefault();
      const to = neighbourOf(deck, from, step, isOpen) ?? from;
      setLastVisited(to);
      views.current.get(to)?.focus();
    },
  };

  function renderPlace(placeId: string, shape: Pick<PlaceProps, 'width' | 'berth' | 'detail'>): ReactElement {
    const state = { placeId, look: lookOf(placeId), isTabStop: placeId === tabStop };
    return <Place key={placeId} {...state} {...shape} onPress={onPress} register={register} />;
  }

  function renderCell(cell: Cell, column: number, cells: Cell[]): ReactElement {
    if (cell.kind === 'seat') {
      const isOutermost = column === 0 || column === cells.length - 1;
      return renderPlace(cell.id, { width: seat, detail: isOutermost ? t('window') : undefined });
    }
    if (cell.kind !== 'cabin') return <View key={`space-${column}`} style={{ width: widthOf([cell], seat) }} />;
    const amount = cell.supplement;
    const detail = amount > 0 ? t('perBerth', { amount }) : undefined;
    return (
      <View key={cell.id} style={styles.cabin}>
        <Row aria-hidden wrap justify="space-between" gap="xs" style={styles.door}>
          <Text variant="label">{cell.id}</Text>
          {amount > 0 && (
            <Text variant="caption" color="quiet" tabular>
              {t('supplement', { amount })}
            </Text>
          )}
        </Row>
        {berthIds(cell).map((placeId, index) => renderPlace(placeId, { width: BERTH_WIDTH, berth: index + 1, detail }))}
      </View>
    );
  }

  const rows = deck.rows.map((cells, row) => ({ cells, key: `row-${row}` }));
  return (
    <ScrollView horizontal style={styles.water} contentContainerStyle={styles.berthed}>
      <View role="group" aria-label={t('plan')} {...keyboard}>
        <Hull width={width}>
          {rows.map(({ cells, key }) => (
            <View key={key} style={styles.row}>
              {cells.map(renderCell)}
            </View>
          ))}
        </Hull>
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  water: { flexGrow: 0, marginHorizontal: -space.lg, backgroundColor: colors.actionSoft },
  berthed: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm, paddingVertical: space.lg },
  row: { flexDirection: 'row', justifyContent: 'center', minHeight: space.lg },
  place: { padding: 3 },
  cabin: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    width: CABIN_WIDTH,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.small,
    borderColor: colors.outline,
  },
  door: { width: '100%', paddingHorizontal: space.xs },
}));
