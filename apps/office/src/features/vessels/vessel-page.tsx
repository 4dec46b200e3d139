import {
  deleteVessel,
  getVessel,
  MAX_CAPACITY,
  type OfficeVessel,
  previewVessel,
  type RefitOutcome,
  saveVessel,
} from '@river-ferry/contract/office/vessels';
import { figuresOf, versionOf } from '@river-ferry/contract/shown';
import { type Layout, placesOf, saloonLayout } from '@river-ferry/domain/layout';
import { type ReactNode, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { useNavigate, useParams } from 'react-router-dom';
import { v4 as uuid } from 'uuid';
import {
  api,
  CountInput,
  DeleteButton,
  FormRow,
  type FormShown,
  Loaded,
  Page,
  Panel,
  SaveForm,
  useDone,
  useKitTexts,
  useRead,
  useReview,
  useWrite,
} from '../../kit/index.ts';
import { CrewPanel } from './crew-panel.tsx';
import { LayoutEditor } from './layout-editor.tsx';
import { RefitReview } from './refit-review.tsx';
import { useTexts } from './texts.ts';

interface Values {
  name: string;
  regNumber: string | null;
  /** Null follows the number of places. */
  capacity: number | null;
  layout: Layout;
}

function valuesOf(vessel?: OfficeVessel): Values {
  if (!vessel) return { name: '', regNumber: '', capacity: null, layout: saloonLayout(40, 4) };
  const { name, regNumber, capacity, layout, seats, berths } = vessel;
  return { name, regNumber, layout, capacity: capacity === seats + berths ? null : capacity };
}

export default function VesselPage(): ReactNode {
  const { id = 'new' } = useParams();
  const vessel = useRead(getVessel, { params: { id } }, { enabled: id !== 'new', gcTime: 0 });
  return id === 'new' ? <VesselForm /> : <Loaded query={vessel}>{(data) => <VesselForm vessel={data} />}</Loaded>;
}

function VesselForm({ vessel }: { vessel?: OfficeVessel }): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const navigate = useNavigate();
  const done = useDone();
  const [params] = useState({ id: vessel?.id ?? uuid() });
  const [save, remove] = [useWrite(saveVessel), useWrite(deleteVessel)];
  const [review, saveReviewed] = useReview<RefitOutcome>();

  async function submit({ name, regNumber, capacity, layout }: Values, shown: FormShown): Promise<boolean> {
    const request = {
      params,
      shown,
      body: { name, layout, regNumber: regNumber ?? '', capacity: capacity ?? placesOf(layout).length },
    };
    const isSaved = await saveReviewed({
      preview: () => api(previewVessel, request),
      isWorthAsking: ({ updated, keptCount }) => updated + keptCount > 0,
      save: (outcome) => save.mutateAsync({ ...request, shown: { ...shown, figures: figuresOf(saveVessel, outcome) } }),
    });
    if (!isSaved) return false;
    done(kit('saved'));
    if (!vessel) navigate(`/vessels/${params.id}`, { replace: true });
    return true;
  }

  const deletion = vessel && (
    <DeleteButton
      question={t('deleteVessel', { name: vessel.name })}
      onDelete={() => remove.mutateAsync({ params })}
      thenGoTo="/vessels"
    />
  );
  return (
    <Page title={vessel?.name ?? t('newVessel')} back="/vessels" actions={deletion}>
      {vessel && <CrewPanel vessel={vessel} />}
      <SaveForm
        defaultValues={valuesOf(vessel)}
        version={vessel && versionOf(saveVessel, vessel)}
        onSubmit={submit}
        isInReview={review !== null}
      >
        <Panel>
          <FormRow>
            <TextInput source="name" label={t('name')} validate={[required(), maxLength(60)]} />
            <TextInput source="regNumber" label={t('regNumber')} validate={maxLength(40)} />
            <CountInput
              source="capacity"
              label={t('capacity')}
              helperText={t('capacityHint')}
              min={1}
              max={MAX_CAPACITY}
              isOptional
            />
          </FormRow>
        </Panel>
        <LayoutEditor />
      </SaveForm>
      {review && <RefitReview {...review} />}
    </Page>
  );
}
