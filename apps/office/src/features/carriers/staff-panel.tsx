import { Button } from '@mui/material';
import { STAFF_ROLES, type StaffRole } from '@river-ferry/contract/accounts';
import { removeStaff, type StaffMember, saveStaff } from '@river-ferry/contract/office/carriers';
import { versionOf } from '@river-ferry/contract/shown';
import { formatPhone } from '@river-ferry/domain/phone';
import { Pencil, UserPlus, Users } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { required, SelectInput } from 'react-admin';
import {
  AccountPhone,
  Empty,
  FormDialog,
  LostNumberNote,
  Panel,
  PhoneInput,
  RemoveButton,
  Table,
  useKitTexts,
  useWrite,
} from '../../kit/index.ts';
import { useTexts } from './texts.ts';

const numberOf = ({ phone, lostPhone }: StaffMember): string => phone ?? lostPhone ?? '';

export function StaffPanel({ id, members }: { id: string; members: StaffMember[] }): ReactNode {
  const [t, kit] = [useTexts(), useKitTexts()];
  const [save, remove] = [useWrite(saveStaff), useWrite(removeStaff)];
  const [post, setPost] = useState<{ phone: string; role: StaffRole } | null>(null);
  const member = members.find(({ phone }) => post?.phone && formatPhone(phone ?? '') === post.phone);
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
          {
            title: t('phone'),
            cell: (each) => <AccountPhone phone={numberOf(each)} hasLostNumber={each.lostPhone !== null} />,
          },
          { title: t('person'), cell: ({ name }) => name ?? '—' },
          {
            title: t('role'),
            cell: ({ phone, role }) => (
              <Button
                endIcon={<Pencil size={16} />}
                sx={{ ml: -2 }}
                disabled={phone === null}
                onClick={() => setPost({ phone: formatPhone(phone ?? ''), role })}
              >
                {t(role)}
              </Button>
            ),
          },
          {
            title: kit('actions'),
            align: 'right',
            cell: (each) => (
              <RemoveButton
                question={t('removal', { phone: formatPhone(numberOf(each)) })}
                confirmLabel={t('remove')}
                onDelete={() => remove.mutateAsync({ params: { id, userId: each.userId } })}
              >
                {t('removeHint')}
              </RemoveButton>
            ),
          },
        ]}
      />
      {members.some(({ lostPhone }) => lostPhone !== null) && <LostNumberNote />}
      {post && (
        <FormDialog
          title={post.phone || t('addStaff')}
          width="xs"
          defaultValues={{ ...post, role: member?.role ?? post.role }}
          version={post.phone ? versionOf(saveStaff, member ?? null) : undefined}
          onSubmit={(body, shown) => save.mutateAsync({ params: { id }, body, shown })}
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
    </Panel>
  );
}
