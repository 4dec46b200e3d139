import { Button, IconButton } from '@mui/material';
import { STAFF_ROLES, type StaffRole } from '@river-ferry/contract/accounts';
import {
  deleteCarrier,
  getCarrier,
  removeStaff,
  type StaffMember,
  saveStaff,
} from '@river-ferry/contract/office/carriers';
import { formatPhone } from '@river-ferry/domain/phone';
import { UserPlus, Users, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { required, SelectInput } from 'react-admin';
import { Link, useParams } from 'react-router-dom';
import {
  ConfirmDialog,
  DeleteButton,
  Empty,
  FormDialog,
  Loaded,
  Page,
  Panel,
  PhoneInput,
  PhoneLink,
  Table,
  useKitTexts,
  useRead,
  useWrite,
} from '../../kit/index.ts';
import { CarrierDialog } from './carrier-dialog.tsx';
import { useTexts } from './texts.ts';

function StaffPanel({ id, members }: { id: string; members: StaffMember[] }): ReactNode {
  const [t, kit] = [useTexts(), useKitTexts()];
  const [save, remove] = [useWrite(saveStaff), useWrite(removeStaff)];
  const [post, setPost] = useState<{ phone: string; role: StaffRole } | null>(null);
  const [leaving, setLeaving] = useState<StaffMember | null>(null);
  const removal = ({ phone }: StaffMember): string => t('removal', { phone: formatPhone(phone ?? '') });
  const add = (
    <Button variant="contained" startIcon={<UserPlus />} onClick={() => setPost({ phone: '', role: 'operator' })}>
      {t('addStaff')}
    </Button>
  );
  return (
    <Panel title={t('staff')} hint={t('staffHint')} actions={add}>
      <Table
        label={t('staff')}
        rows={members}
        rowKey={({ userId }) => userId}
        empty={<Empty icon={Users} title={t('noStaff')} />}
        columns={[
          { title: t('phone'), cell: ({ phone }) => <PhoneLink phone={phone} /> },
          { title: t('person'), cell: ({ name }) => name ?? '—' },
          {
            title: t('role'),
            cell: ({ phone, role }) => (
              <Button onClick={() => setPost({ phone: formatPhone(phone ?? ''), role })}>{t(role)}</Button>
            ),
          },
          {
            title: kit('actions'),
            align: 'right',
            cell: (member) => (
              <IconButton aria-label={removal(member)} onClick={() => setLeaving(member)}>
                <X />
              </IconButton>
            ),
          },
        ]}
      />
      {post && (
        <FormDialog
          title={post.phone || t('addStaff')}
          width="xs"
          defaultValues={post}
          onSubmit={(body) => save.mutateAsync({ params: { id }, body })}
          onClose={() => setPost(null)}
        >
          {!post.phone && <PhoneInput source="phone" label={t('phone')} isRequired autoFocus />}
          <SelectInput
            source="role"
            label={t('role')}
            choices={STAFF_ROLES.map((role) => ({ id: role, name: t(role) }))}
            translateChoice={false}
            validate={required()}
          />
        </FormDialog>
      )}
      {leaving && (
        <ConfirmDialog
          title={removal(leaving)}
          confirmLabel={t('remove')}
          isDestructive
          onConfirm={() => remove.mutateAsync({ params: { id, userId: leaving.userId } })}
          onClose={() => setLeaving(null)}
        >
          {t('removeHint')}
        </ConfirmDialog>
      )}
    </Panel>
  );
}

export default function CarrierPage(): ReactNode {
  const [t, kit] = [useTexts(), useKitTexts()];
  const { id = '' } = useParams();
  const remove = useWrite(deleteCarrier);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Loaded query={useRead(getCarrier, { params: { id } })}>
      {(carrier) => (
        <Page
          title={carrier.name}
          subtitle={carrier.timeZone}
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
