import { Alert, Button, MenuItem, Stack, TextField } from '@mui/material';
import { FARE_TYPES, type FareType } from '@river-ferry/domain/fares';
import { type Kopecks, percentOf } from '@river-ferry/domain/money';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { MoneyField, Table, useKitTexts } from '../../kit/index.ts';
import { useTexts } from './texts.ts';
import { type FareValues, faresOf, type Pair, pairsOf } from './values.ts';

/** With more pairs than this, the table shows one origin at a time. */
const MAX_ROWS = 21;

/** Edits the form's `fares`: three prices for each pair of stops. */
export function FareTable({ stops }: { stops: readonly { key: string; name: string }[] }): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const keys = stops.map(({ key }) => key);
  const pairs = pairsOf(keys);
  const nameOf = ({ from, to }: Pair): string => `${stops[from]?.name} → ${stops[to]?.name}`;

  function validate(values: FareValues): string | undefined {
    const priced = new Set(faresOf(values, keys).map(({ from, to }) => `${from} ${to}`));
    const isBegun = ({ key }: Pair): boolean => FARE_TYPES.some((type) => typeof values[key]?.[type] === 'number');
    const incomplete = pairs.find((pair) => isBegun(pair) && !priced.has(`${pair.from} ${pair.to}`));
    if (incomplete) return t('incompleteFares', { pair: nameOf(incomplete) });
    return priced.size === 0 ? t('noFares') : undefined;
  }

  const { field, fieldState } = useController<{ fares: FareValues }, 'fares'>({ name: 'fares', rules: { validate } });
  const fares = field.value;
  const [chosenOrigin, setOrigin] = useState(0);
  const origin = Math.min(chosenOrigin, stops.length - 2);
  const isSplit = pairs.length > MAX_ROWS;
  const rows = isSplit ? pairs.filter((pair) => pair.from === origin) : pairs;

  const input = (pair: Pair, type: FareType): ReactNode => (
    <MoneyField
      ariaLabel={`${nameOf(pair)}, ${kit(type)}`}
      inputRef={pair === rows[0] && type === 'adult' ? field.ref : undefined}
      value={fares[pair.key]?.[type] ?? null}
      onChange={(amount) => field.onChange({ ...fares, [pair.key]: { ...fares[pair.key], [type]: amount } })}
      sx={{ width: 128 }}
    />
  );

  return (
    <Stack gap={2}>
      {fieldState.error && <Alert severity="error">{fieldState.error.message}</Alert>}
      {isSplit && (
        <TextField select label={t('from')} value={origin} onChange={(event) => setOrigin(Number(event.target.value))}>
          {stops.slice(0, -1).map(({ key, name }, index) => (
            <MenuItem key={key} value={index}>
              {name}
            </MenuItem>
          ))}
        </TextField>
      )}
      <Table
        label={t('fares')}
        rows={rows}
        rowKey={({ key }) => key}
        columns={[
          { title: t('pair'), cell: nameOf },
          ...FARE_TYPES.map((type) => ({ title: kit(type), cell: (pair: Pair) => input(pair, type) })),
        ]}
      />
      <Shares fares={fares} onChange={field.onChange} />
    </Stack>
  );
}

/** Works out the missing child and concession fares from the adult's. */
function Shares({ fares, onChange }: { fares: FareValues; onChange(fares: FareValues): void }): ReactNode {
  const t = useTexts();
  const [shares, setShares] = useState({ child: '50', concession: '70' });
  const isPercent = (typed: string): boolean => /^(\d\d?|100)$/.test(typed);

  function fill(): void {
    const entries = Object.entries(fares).map(([key, prices]) => {
      const share = (type: keyof typeof shares): Kopecks | null =>
        prices[type] ?? (Number.isInteger(prices.adult) ? percentOf(Number(prices.adult), Number(shares[type])) : null);
      return [key, { ...prices, child: share('child'), concession: share('concession') }];
    });
    onChange(Object.fromEntries(entries));
  }

  return (
    <Stack direction="row" gap={1.5} flexWrap="wrap">
      {(['child', 'concession'] as const).map((type) => (
        <TextField
          key={type}
          type="number"
          label={t(`${type}Pct`)}
          value={shares[type]}
          error={!isPercent(shares[type])}
          onChange={(event) => setShares({ ...shares, [type]: event.target.value })}
          sx={{ width: 200 }}
        />
      ))}
      <Button variant="outlined" disabled={!Object.values(shares).every(isPercent)} onClick={fill}>
        {t('fillEmpty')}
      </Button>
    </Stack>
  );
}
