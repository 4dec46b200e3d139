import { Button, IconButton, Paper, Stack, Typography } from '@mui/material';
import { addCrew, type CrewMember, type OfficeVessel, removeCrew } from '@river-ferry/contract/office/vessels';
import { formatPhone } from '@river-ferry/domain/phone';
import { UserPlus, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog, FormDialog, Panel, PhoneInput, useKitTexts, useWrite } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export function CrewPanel({ vessel: { id, crew } }: { vessel: OfficeVessel }): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const [add, remove] = [useWrite(addCrew), useWrite(removeCrew)];
  const [isAdding, setIsAdding] = useState(false);
  const [leaving, setLeaving] = useState<CrewMember | null>(null);
  const removal = ({ phone }: CrewMember): string => t('removeMember', { phone: formatPhone(phone) });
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
            {formatPhone(member.phone)}
            <IconButton aria-label={removal(member)} onClick={() => setLeaving(member)}>
              <X />
            </IconButton>
          </Paper>
        ))}
      </Stack>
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
