import { Alert, Box, Button, Stack, Tab, Tabs, ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import { type Layout, MAX_PLACES, placesOf } from '@river-ferry/domain/layout';
import {
  cellAt,
  faultyLabels,
  filled,
  MAX_DECKS,
  namedCells,
  painted,
  type Spot,
  withCell,
} from '@river-ferry/domain/layout-editing';
import { Armchair, BedDouble, Eraser, Footprints, MousePointer2, Plus, Undo2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Panel, useFormat } from '../../kit/index.ts';
import { DeckCanvas } from './deck-canvas.tsx';
import { DeckPlan } from './deck-plan.tsx';
import { CellDetails, DeckSetup, DeckSize } from './deck-tools.tsx';
import { useTexts } from './texts.ts';

const TOOLS = { select: MousePointer2, seat: Armchair, cabin: BedDouble, aisle: Footprints, gap: Eraser };
type Tool = keyof typeof TOOLS;

const UNDO_DEPTH = 100;

function faultOf(layout: Layout): string | undefined {
  const t = useTexts.now;
  const labels = [...faultyLabels(layout)].slice(0, 10).map((label) => label || '—');
  if (labels.length > 0) return t('faultyLabels', { labels });
  const cabin = namedCells(layout).find((cell) => cell.kind === 'cabin' && Number.isNaN(cell.supplement));
  if (cabin) return t('badSupplement', { id: cabin.id });
  const count = placesOf(layout).length;
  return count < 1 || count > MAX_PLACES ? t('badPlaceCount', { max: MAX_PLACES }) : undefined;
}

/** Edits the form's `layout`. */
export function LayoutEditor(): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const { field, fieldState } = useController<{ layout: Layout }, 'layout'>({
    name: 'layout',
    rules: { validate: faultOf },
  });
  const layout = field.value;
  const [history, setHistory] = useState<Layout[]>([]);
  const [tool, setTool] = useState<Tool>('select');
  const [isPreview, setIsPreview] = useState(false);
  const [chosenDeck, setChosenDeck] = useState(0);
  const [spot, setSpot] = useState<Spot | null>(null);
  const index = Math.min(chosenDeck, layout.decks.length - 1);
  const deck = layout.decks[index];
  const selected = spot?.deck === index ? spot : null;
  const cell = selected && cellAt(layout, selected);

  function change(next: Layout): void {
    if (next === layout) return;
    setHistory([...history, layout].slice(-UNDO_DEPTH));
    field.onChange(next);
  }

  function undo(): void {
    field.onChange(history.at(-1));
    setHistory(history.slice(0, -1));
  }

  function touch(position: Omit<Spot, 'deck'>): void {
    const touched = { ...position, deck: index };
    setSpot(touched);
    if (tool !== 'select') change(painted(layout, touched, tool));
  }

  function addDeck(): void {
    change(filled({ decks: [...layout.decks, { name: '', nameEn: '', rows: [] }] }, layout.decks.length, 3, 2));
    setChosenDeck(layout.decks.length);
  }

  const previewSwitch = (
    <ToggleButton ref={field.ref} value="preview" selected={isPreview} onChange={() => setIsPreview(!isPreview)}>
      {t('asPassengersSee')}
    </ToggleButton>
  );
  return (
    <Panel title={t('layout')} hint={t('placeCount', { count: placesOf(layout).length })} actions={previewSwitch}>
      {fieldState.error && <Alert severity="error">{fieldState.error.message}</Alert>}
      {isPreview || !deck ? (
        <DeckPlan layout={layout} />
      ) : (
        <>
          <Stack direction="row" flexWrap="wrap" mb={1} borderBottom={1} borderColor="divider">
            <Tabs
              value={index}
              variant="scrollable"
              onChange={(_, chosen: number) => setChosenDeck(chosen)}
              sx={{ flex: 1, minWidth: 160 }}
            >
              {layout.decks.map((each, at) => (
                <Tab key={at} label={format.name(each) || t('deck', { number: at + 1 })} />
              ))}
            </Tabs>
            <Button startIcon={<Plus />} disabled={layout.decks.length >= MAX_DECKS} onClick={addDeck}>
              {t('addDeck')}
            </Button>
            {layout.decks.length > 1 && (
              <Button color="error" onClick={() => change({ decks: layout.decks.filter((each) => each !== deck) })}>
                {t('removeDeck')}
              </Button>
            )}
          </Stack>
          <DeckSetup layout={layout} index={index} onChange={change} />
          <Stack
            direction="row"
            gap={1}
            flexWrap="wrap"
            position="sticky"
            top={0}
            zIndex={2}
            py={1}
            bgcolor="background.paper"
          >
            <ToggleButtonGroup
              exclusive
              value={tool}
              aria-label={t('tool')}
              onChange={(_, chosen: Tool | null) => setTool(chosen ?? tool)}
              sx={{ flexWrap: 'wrap' }}
            >
              {(Object.entries(TOOLS) as [Tool, typeof Eraser][]).map(([name, Icon]) => (
                <ToggleButton key={name} value={name} sx={{ gap: 1 }}>
                  <Icon size={18} />
                  {t(name)}
                </ToggleButton>
              ))}
            </ToggleButtonGroup>
            <Button startIcon={<Undo2 />} disabled={history.length === 0} onClick={undo}>
              {t('undo')}
            </Button>
          </Stack>
          <Box
            display="grid"
            gap={3}
            alignItems="start"
            gridTemplateColumns={{ xs: 'minmax(0, 1fr)', sm: 'minmax(0, 1fr) 260px' }}
          >
            <DeckCanvas deck={deck} selected={selected} faulty={faultyLabels(layout)} onTouch={touch} />
            <Stack gap={2} position="sticky" top={80}>
              {cell && 'id' in cell ? (
                <CellDetails cell={cell} onChange={(changed) => change(withCell(layout, selected, changed))} />
              ) : (
                <Typography color="text.secondary">{t('toolHint')}</Typography>
              )}
              <DeckSize layout={layout} index={index} onChange={change} />
            </Stack>
          </Box>
        </>
      )}
    </Panel>
  );
}
