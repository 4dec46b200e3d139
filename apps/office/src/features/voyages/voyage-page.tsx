import { Alert, Button, Stack } from '@mui/material';
import { deleteVoyage, getOfficeVoyage, type OfficeVoyage } from '@river-ferry/contract/office/voyages';
import { SECOND } from '@river-ferry/domain/time';
import { isOver, servedEnds } from '@river-ferry/domain/trip';
import { ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router-dom';
import { DeleteButton, Loaded, Page, Panels, useFormat, useRead, useWrite } from '../../kit/index.ts';
import { ChangeButtons } from './change-dialog.tsx';
import { LoadPanel } from './load-panel.tsx';
import { useRouteName, VoyageStatus } from './parts.tsx';
import { PlacesPanel } from './places-panel.tsx';
import { TariffPanel } from './tariff-panel.tsx';
import { useTexts } from './texts.ts';

export default function VoyagePage(): ReactNode {
  const { id = '' } = useParams();
  const voyage = useRead(getOfficeVoyage, { params: { id } }, { refetchInterval: 10 * SECOND });
  return <Loaded query={voyage}>{(data) => <Voyage voyage={data} />}</Loaded>;
}

function Voyage({ voyage }: { voyage: OfficeVoyage }): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const routeName = useRouteName();
  const remove = useWrite(deleteVoyage);
  const { id, stops, vesselName, notice, lineId, canDelete } = voyage;

  const subtitle = (
    <Stack direction="row" gap={1.5} alignItems="center" flexWrap="wrap">
      {`${format.dateTime(servedEnds(stops)[0].departAt)} · ${vesselName}`}
      <VoyageStatus voyage={voyage} />
    </Stack>
  );
  const actions = (
    <>
      {canDelete && (
        <DeleteButton
          question={t('deleteVoyage')}
          onDelete={() => remove.mutateAsync({ params: { id } })}
          thenGoTo="/voyages"
        />
      )}
      {lineId && (
        <Button component={Link} to={`/lines/${lineId}`}>
          {t('line')}
        </Button>
      )}
      <Button component={Link} to={`/voyages/${id}/manifest`} variant="contained" startIcon={<ClipboardList />}>
        {t('manifest')}
      </Button>
    </>
  );
  return (
    <Page title={routeName(stops)} subtitle={subtitle} back="/voyages" actions={actions}>
      {notice && <Alert severity="warning">{t('notice', { text: notice })}</Alert>}
      {!isOver(voyage) && <ChangeButtons voyage={voyage} />}
      <LoadPanel voyage={voyage} />
      <TariffPanel voyage={voyage} />
      <PlacesPanel voyage={voyage} />
      <Panels slot="voyage" props={{ voyageId: id }} />
    </Page>
  );
}
