import { Autocomplete, TextField } from '@mui/material';
import type { Place } from '@river-ferry/domain/layout';
import { asLatin, compact } from '@river-ferry/domain/look-alikes';
import { type ReactNode, useEffect } from 'react';
import { useFormat } from '../../kit/index.ts';
import type { Details } from './draft.ts';
import { useTexts } from './texts.ts';

/** A place as it is typed on either keyboard. */
function signOf(text: string): string {
  return asLatin(compact(text));
}

interface SeatFieldProps extends Pick<Details, 'seat' | 'place'> {
  /** Free, and nobody else's in this sale. */
  places: Place[];
  isWrong: boolean;
  onChange(details: Partial<Details>): void;
}

/** What was typed stays, and stands for a place only when it names one in full. */
export function SeatField({ seat, place, places, isWrong, onChange }: SeatFieldProps): ReactNode {
  const [t, format] = [useTexts(), useFormat()];
  // The places may come after the typing.
  const named = place ? undefined : places.find(({ placeId }) => signOf(placeId) === signOf(seat));
  useEffect(() => void (named && onChange({ place: named })));

  const supplementOf = ({ supplement }: Place): string => (supplement ? ` (+${format.money(supplement)})` : '');
  return (
    <Autocomplete
      freeSolo
      forcePopupIcon
      disableClearable
      options={[...(place ? [place] : []), ...places]}
      inputValue={seat}
      onInputChange={(_, typed, reason) => reason === 'input' && onChange({ seat: typed, place: null })}
      onChange={(_, picked) => typeof picked !== 'string' && onChange({ seat: picked.placeId, place: picked })}
      getOptionLabel={(option) => (typeof option === 'string' ? option : option.placeId + supplementOf(option))}
      filterOptions={(options) => options.filter(({ placeId }) => signOf(placeId).startsWith(signOf(seat)))}
      renderInput={(input) => (
        <TextField
          {...input}
          label={t('seat')}
          placeholder={t('anySeat')}
          error={isWrong}
          helperText={isWrong ? t('noSuchSeat', { seat: seat.trim() }) : place && supplementOf(place)}
        />
      )}
    />
  );
}
