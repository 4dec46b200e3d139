import { addVoyage } from '@river-ferry/contract/office/voyages';
import type { ReactNode } from 'react';
import { DateInput, required } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { FormRow, Page, Panel, SaveForm, useCommand, VesselInput } from '../../kit/index.ts';
import { ItineraryFields, type ItineraryValues, itineraryOf, itineraryValuesOf } from '../itinerary/index.ts';
import { useTexts } from './texts.ts';

export default function NewVoyagePage(): ReactNode {
  const t = useTexts();
  const navigate = useNavigate();
  const add = useCommand(addVoyage);

  async function submit(values: ItineraryValues & { date: string }): Promise<void> {
    const { id } = await add.mutateAsync({ body: { ...itineraryOf(values), date: values.date } });
    navigate(`/voyages/${id}`, { replace: true });
  }

  return (
    <Page title={t('newVoyage')} back="/voyages">
      <SaveForm defaultValues={{ ...itineraryValuesOf(), date: '' }} onSubmit={submit} submitLabel={t('putOnSale')}>
        <Panel>
          <FormRow min={260}>
            <DateInput source="date" label={t('date')} validate={required()} />
            <VesselInput source="vesselId" label={t('vessel')} isRequired />
          </FormRow>
        </Panel>
        <ItineraryFields />
      </SaveForm>
    </Page>
  );
}
