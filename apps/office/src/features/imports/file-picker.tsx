import { Alert, Button, Stack, Typography } from '@mui/material';
import { MAX_IMPORT_BYTES } from '@river-ferry/contract/office/imports';
import { FileSpreadsheet, FileUp } from 'lucide-react';
import { type DragEvent, type ReactNode, useRef, useState } from 'react';
import { useTexts } from './texts.ts';

export interface ChosenFile {
  /** Tells two versions of one file apart. */
  key: number;
  name: string;
  /** Read once, so that what is saved is what was previewed even if the file is edited meanwhile. */
  bytes: Uint8Array;
}

let chosenSoFar = 0;

interface FilePickerProps {
  file: ChosenFile | null;
  disabled: boolean;
  onChoose(file: ChosenFile): void;
}

export function FilePicker({ file, disabled, onChoose }: FilePickerProps): ReactNode {
  const t = useTexts();
  const input = useRef<HTMLInputElement>(null);
  const [isOver, setIsOver] = useState(false);
  const [fault, setFault] = useState<'tooLarge' | 'notOpened' | null>(null);

  async function take(chosen: File | undefined): Promise<void> {
    if (!chosen || disabled) return;
    if (chosen.size > MAX_IMPORT_BYTES) return setFault('tooLarge');
    const content = await chosen.arrayBuffer().catch(() => null);
    setFault(content ? null : 'notOpened');
    if (content) onChoose({ key: ++chosenSoFar, name: chosen.name, bytes: new Uint8Array(content) });
  }

  function drag(event: DragEvent): void {
    event.preventDefault();
    setIsOver(event.type === 'dragover');
    if (event.type === 'drop') void take(event.dataTransfer.files[0]);
  }

  const Icon = file ? FileSpreadsheet : FileUp;
  return (
    <>
      <Stack
        direction={file ? 'row' : 'column'}
        flexWrap="wrap"
        alignItems="center"
        textAlign={file ? 'left' : 'center'}
        gap={1.5}
        onDragOver={drag}
        onDragLeave={drag}
        onDrop={drag}
        sx={{
          p: file ? 2 : { xs: 3, sm: 6 },
          border: '2px dashed',
          borderColor: isOver ? 'primary.main' : 'divider',
          borderRadius: '16px',
          bgcolor: 'background.paper',
          color: 'primary.main',
        }}
      >
        <Icon size={file ? 28 : 40} strokeWidth={1.5} aria-hidden />
        <Typography fontWeight={600} color="text.primary" sx={{ flex: file && '1 1 140px', overflowWrap: 'anywhere' }}>
          {file?.name ?? t('drop')}
        </Typography>
        {!file && <Typography color="text.secondary">{t('kinds')}</Typography>}
        <Button variant={file ? 'outlined' : 'contained'} disabled={disabled} onClick={() => input.current?.click()}>
          {t(file ? 'chooseAnother' : 'choose')}
        </Button>
        <input
          ref={input}
          type="file"
          hidden
          aria-label={t('file')}
          accept=".xlsx,.csv,.tsv,.txt,.zip"
          onChange={({ target }) => {
            void take(target.files?.[0]);
            // Or choosing the same file again, once mended, would go unnoticed.
            target.value = '';
          }}
        />
      </Stack>
      {fault && <Alert severity="error">{t(fault)}</Alert>}
    </>
  );
}
