import { Button } from '@mui/material';
import { deleteCarrier, getCarrier } from '@river-ferry/contract/office/carriers';
import { type ReactNode, useState } from 'react';
import { Link, useParams } from 'react-router-dom';
import { DeleteButton, Loaded, Page, useKitTexts, useRead, useWrite, useZoneName } from '../../kit/index.ts';
import { CarrierDialog } from './carrier-dialog.tsx';
import { StaffPanel } from './staff-panel.tsx';
import { useTexts } from './texts.ts';

export default function CarrierPage(): ReactNode {
  const [t, kit] = [useTexts(), useKitTexts()];
  const { id = '' } = useParams();
  const zoneName = useZoneName();
  const remove = useWrite(deleteCarrier);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Loaded query={useRead(getCarrier, { params: { id } })}>
      {(carrier) => (
        <Page
          title={carrier.name}
          subtitle={zoneName(carrier.timeZone)}
          back="/carriers"
          actions={
            <>
              <Button onClick={() => setIsEditing(true)}>{kit('edit')}</Button>
              <Button component={Link} to={`/payouts/carrier/${id}`}>
                {t('payouts')}
              </Button>
              {carrier.vessels === 0 && (
                <DeleteButton
                  question={t('deletion', carrier)}
                  onDelete={() => remove.mutateAsync({ params: { id } })}
                  thenGoTo="/carriers"
                />
              )}
            </>
          }
        >
          <StaffPanel id={id} members={carrier.members} />
          {isEditing && <CarrierDialog carrier={carrier} onClose={() => setIsEditing(false)} />}
        </Page>
      )}
    </Loaded>
  );
}
