import { Button, Paper, Stack, Typography } from '@mui/material';
import { addCrew, type OfficeVessel, removeCrew } from '@river-ferry/contract/office/vessels';
import { formatPhone } from '@river-ferry/domain/phone';
import { UserPlus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import {
  AccountPhone,
  FormDialog,
  LostNumberNote,
  Panel,
  PhoneInput,
  RemoveButton,
  useKitTexts,
  useWrite,
} from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export function CrewPanel({ vessel: { id, crew } }: { vessel: OfficeVessel }): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const [add, remove] = [useWrite(addCrew), useWrite(removeCrew)];
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <Button startIcon={<UserPlus />} onClick={() => setIsAdding(true)}>
      {t('addCrew')}
    </Button>
  );
  return (
    <Panel title={t('crew')} hint={t('crewHint')} actions={addButton}>
      <Stack direction="row" gap={1} flexWrap="wrap">
        {crew.length === 0 && <Typography color="warning.main">{t('noCrew')}</Typography>}
        {crew.map((member) => (
          <Paper key={member.userId} variant="outlined" sx={{ pl: 2, display: 'flex', alignItems: 'center' }}>
            <AccountPhone {...member} />
            <RemoveButton
              question={t('removeMember', { phone: formatPhone(member.phone) })}
              confirmLabel={t('remove')}
              onDelete={() => remove.mutateAsync({ params: { id, userId: member.userId } })}
            >
              {t('removeHint')}
            </RemoveButton>
          </Paper>
        ))}
      </Stack>
      {crew.some(({ hasLostNumber }) => hasLostNumber) && <LostNumberNote />}
      {isAdding && (
        <FormDialog
          title={t('addCrew')}
          width="xs"
          submitLabel={kit('add')}
          defaultValues={{ phone: '' }}
          onSubmit={(body) => add.mutateAsync({ params: { id }, body })}
          onClose={() => setIsAdding(false)}
        >
          <PhoneInput source="phone" label={t('phone')} isRequired autoFocus />
        </FormDialog>
      )}
    </Panel>
  );
}
