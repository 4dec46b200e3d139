import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { BAR_GROWTH, makeStyles, Row, radius, size, space, Text, Touchable } from '../../ui/index.ts';

interface TileStripProps {
  /** Names the group for screen readers. */
  label: string;
  /** Tabs switch what is shown; a choice is read as radio buttons. */
  kind: 'tabs' | 'choice';
  tiles: readonly { key: number; title: string; detail: string }[];
  activeKey: number | undefined;
  onActivate: (key: number) => void;
}

/** One line of tiles that keeps the active one in view: the decks, or the travellers being seated. */
export function TileStrip({ label, kind, tiles, activeKey, onActivate }: TileStripProps): ReactElement {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [tilesWidth, setTilesWidth] = useState(0);
  // The first tile rests against one end and the last against the other.
  const share =
    Math.max(
      0,
      tiles.findIndex(({ key }) => key === activeKey),
    ) / Math.max(1, tiles.length - 1);
  const offset = share * Math.max(0, tilesWidth - stripWidth);
  useEffect(() => strip.current?.scrollTo({ x: offset }), [offset]);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      onContentSizeChange={setTilesWidth}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Row role={kind === 'tabs' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.fill}>
        {tiles.map(({ key, title, detail }) => {
          const isActive = key === activeKey;
          return (
            <Touchable
              key={key}
              {...(kind === 'tabs'
                ? { role: 'tab', 'aria-selected': isActive }
                : { role: 'radio', 'aria-checked': isActive })}
              onPress={() => onActivate(key)}
              style={[styles.tile, isActive && styles.active]}
            >
              <Text maxFontSizeMultiplier={BAR_GROWTH} variant="label" color={isActive ? 'action' : 'text'}>
                {title}
              </Text>
              <Text maxFontSizeMultiplier={BAR_GROWTH} variant="caption" color="quiet" tabular>
                {detail}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  fill: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  active: {
    borderColor: colors.action,
    backgroundColor: colors.actionSoft,
    boxShadow: `inset 0 0 0 1px ${colors.action}`,
  },
}));
