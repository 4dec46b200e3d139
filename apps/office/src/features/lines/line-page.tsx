import { Button } from '@mui/material';
import {
  deleteLine,
  getLine,
  type Line,
  previewLine,
  type SeasonOutcome,
  saveLine,
} from '@river-ferry/contract/office/lines';
import { figuresOf, versionOf } from '@river-ferry/contract/shown';
import { ArrowLeftRight, CalendarDays } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { Link, useNavigate, useParams } from 'react-router-dom';
import { v4 as uuid } from 'uuid';
import {
  api,
  DeleteButton,
  FormRow,
  type FormShown,
  Loaded,
  Page,
  Panel,
  Panels,
  SaveForm,
  useDone,
  useKitTexts,
  useRead,
  useReview,
  useSearchParam,
  useWrite,
  VesselInput,
} from '../../kit/index.ts';
import { ItineraryFields } from '../itinerary/index.ts';
import { SeasonPanel } from './season-panel.tsx';
import { SeasonReview } from './season-review.tsx';
import { useTexts } from './texts.ts';
import { type LineValues, lineOf, lineValuesOf, wayBackOf } from './values.ts';

export default function LinePage(): ReactNode {
  const { id = 'new' } = useParams();
  const [outwardId] = useSearchParam('reverse');
  const sourceId = id === 'new' ? outwardId : id;
  const source = useRead(getLine, { params: { id: sourceId } }, { enabled: sourceId !== '', gcTime: 0 });
  if (sourceId === '') return <LineForm initial={lineValuesOf()} />;
  return (
    <Loaded query={source}>
      {(line) =>
        id === 'new' ? <LineForm initial={wayBackOf(line)} /> : <LineForm initial={lineValuesOf(line)} line={line} />
      }
    </Loaded>
  );
}

function LineForm({ initial, line }: { initial: LineValues; line?: Line }): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const navigate = useNavigate();
  const done = useDone();
  const [params] = useState({ id: line?.id ?? uuid() });
  const [save, remove] = [useWrite(saveLine), useWrite(deleteLine)];
  const [review, saveReviewed] = useReview<SeasonOutcome>();

  async function submit(values: LineValues, shown: FormShown): Promise<boolean> {
    const request = { params, body: lineOf(values), shown };
    const isSaved = await saveReviewed({
      preview: () => api(previewLine, request),
      save: (outcome) => save.mutateAsync({ ...request, shown: { ...shown, figures: figuresOf(saveLine, outcome) } }),
    });
    if (!isSaved) return false;
    done(kit('saved'));
    if (!line) navigate(`/lines/${params.id}`, { replace: true });
    return true;
  }

  const actions = line && (
    <>
      <Button component={Link} to={`/voyages?line=${line.id}`} variant="outlined" startIcon={<CalendarDays />}>
        {t('showVoyages')}
      </Button>
      <Button component={Link} to={`/lines/new?reverse=${line.id}`} startIcon={<ArrowLeftRight />}>
        {t('wayBack')}
      </Button>
      <DeleteButton
        question={t('deleteLine', { name: line.name })}
        onDelete={() => remove.mutateAsync({ params })}
        thenGoTo="/lines"
      >
        {t('deleteHint')}
      </DeleteButton>
    </>
  );
  return (
    <Page title={line?.name ?? t('newLine')} back="/lines" actions={actions}>
      <SaveForm
        defaultValues={initial}
        version={line && versionOf(saveLine, line)}
        onSubmit={submit}
        isInReview={review !== null}
        submitLabel={t('preview')}
      >
        <Panel>
          <FormRow min={260}>
            <TextInput
              source="name"
              label={t('name')}
              helperText={t('nameHint')}
              validate={[required(), maxLength(100)]}
            />
            <VesselInput source="vesselId" label={t('vessel')} isRequired />
          </FormRow>
        </Panel>
        <ItineraryFields>
          <SeasonPanel />
        </ItineraryFields>
      </SaveForm>
      {line && <Panels slot="line" props={{ lineId: line.id }} />}
      {review && <SeasonReview {...review} />}
    </Page>
  );
}
