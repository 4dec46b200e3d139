import { Box, TextField, type TextFieldProps, Typography } from '@mui/material';
import { SEXES } from '@river-ferry/contract/documents';
import { getVoyage, listPlaces } from '@river-ferry/contract/trips';
import { DOCUMENT_TYPES, numberProblem } from '@river-ferry/domain/documents';
import { type Place, placesOf } from '@river-ferry/domain/layout';
import type { ReactNode } from 'react';
import { FormRow, useKitTexts, useRead } from '../../kit/index.ts';
import { useTravellerTexts } from '../travellers/index.ts';
import { type Details, type DraftPerson, faultsOf, peopleOf } from './draft.ts';
import { type DraftProps, useKindText } from './party-counts.tsx';
import { SeatField } from './seat-field.tsx';
import { useTexts } from './texts.ts';

export interface Ride {
  voyageId: string;
  from: string;
  to: string;
  fromStop: number;
}

function useFreePlaces({ voyageId: id, ...query }: Ride): Place[] {
  const request = { params: { id }, query };
  const voyage = useRead(getVoyage, request).data;
  const states = useRead(listPlaces, request).data?.items ?? [];
  const free = new Set(states.filter(({ state }) => state === 'free').map(({ placeId }) => placeId));
  return voyage ? placesOf(voyage.layout).filter(({ placeId }) => free.has(placeId)) : [];
}

interface PersonProps {
  person: DraftPerson;
  places: Place[];
  needsDocument: boolean;
  showsFaults: boolean;
  onChange(details: Partial<Details>): void;
}

function PersonFields({ person, places, needsDocument, showsFaults, onChange }: PersonProps): ReactNode {
  const words = useTravellerTexts();
  const kit = useKitTexts();
  const faults = showsFaults ? faultsOf(person, needsDocument) : new Set();
  const shape = words(`${numberProblem(person.type, person.number) ?? person.type}Shape`);
  const field = (
    name: Exclude<keyof Details, 'place'>,
    why = kit(person[name] ? 'invalid' : 'required'),
  ): TextFieldProps => ({
    value: person[name],
    onChange: ({ target }) => onChange({ [name]: target.value }),
    error: faults.has(name),
    helperText: faults.has(name) && why,
    required: needsDocument,
    autoComplete: 'off',
  });
  const native = { select: true, slotProps: { select: { native: true } } };
  return (
    <FormRow min={170}>
      <TextField
        {...field('fullName', person.fullName ? words('badName') : undefined)}
        label={words('fullName')}
        slotProps={{ htmlInput: { maxLength: 150 } }}
      />
      {needsDocument && (
        <>
          <TextField {...field('type')} {...native} label={words('documentType')}>
            {DOCUMENT_TYPES.map((type) => (
              <option key={type} value={type}>
                {words(type)}
              </option>
            ))}
          </TextField>
          <TextField {...field('number', shape)} label={words('number')} />
          <TextField {...field('birthDate')} type="date" label={words('birthDate')} />
          <TextField {...field('sex')} {...native} label={words('sex')}>
            <option />
            {SEXES.map((sex) => (
              <option key={sex} value={sex}>
                {words(sex)}
              </option>
            ))}
          </TextField>
          <TextField {...field('citizenship')} label={words('citizenship')} />
        </>
      )}
      {person.kind !== 'lap' && (
        <SeatField
          seat={person.seat}
          place={person.place}
          places={places}
          isWrong={faults.has('seat')}
          onChange={onChange}
        />
      )}
    </FormRow>
  );
}

export function TravellerDetails({
  draft,
  carrier,
  onChange,
  ride,
  showsFaults,
}: DraftProps & { ride: Ride; showsFaults: boolean }): ReactNode {
  const t = useTexts();
  const kindText = useKindText();
  const people = peopleOf(draft);
  const places = useFreePlaces(ride).filter(({ placeId }) => !people.some(({ place }) => place?.placeId === placeId));
  return people.map((person, index) => (
    <Box key={person.key} component="fieldset" m={0} p={0} border={0} minWidth={0}>
      <Typography component="legend" variant="body2" fontWeight={600} p={0} mb={1.5}>
        {t('traveller', { position: index + 1, kind: kindText(person.kind).toLowerCase() })}
      </Typography>
      <PersonFields
        person={person}
        places={places}
        needsDocument={carrier.needsSexAndCitizenship}
        showsFaults={showsFaults}
        onChange={(details) => {
          const changed = { ...draft.details[person.key], ...details };
          onChange({ ...draft, details: { ...draft.details, [person.key]: changed } });
        }}
      />
    </Box>
  ));
}
