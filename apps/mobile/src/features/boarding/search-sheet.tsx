import type { ListedTicket, PassengerList } from '@river-ferry/contract/boarding';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { ConfirmDialog } from '../../ui/index.ts';
import { useDescribe } from './describe.ts';
import { PassengerSheet } from './passenger-sheet.tsx';
import { useTexts } from './texts.ts';
import type { Gangway } from './use-gangway.ts';

interface SearchSheetProps {
  list: PassengerList;
  gangway: Gangway;
  onBoard(ticket: ListedTicket): void;
  onClose(): void;
}

/** Boards by name, and undoes. A check-in that may be another phone's is taken back only after a question. */
export function SearchSheet({ list: { trip, tickets }, gangway, onBoard, onClose }: SearchSheetProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const describe = useDescribe(trip);
  const [asked, ask] = useState<ListedTicket | null>(null);
  const onUndo = (ticket: ListedTicket): void => (gangway.isOwn(ticket) ? gangway.undo([ticket]) : ask(ticket));
  return (
    <PassengerSheet trip={trip} tickets={tickets} actions={{ onBoard, onUndo }} onClose={onClose}>
      {asked?.usedAt && (
        <ConfirmDialog
          visible
          destructive
          title={t('undoTitle')}
          message={t('undoMessage', { name: describe.name(asked), time: format.time(asked.usedAt) })}
          confirmLabel={t('undoConfirm')}
          cancelLabel={t('keepAboard')}
          onConfirm={() => {
            gangway.undo([asked], true);
            ask(null);
          }}
          onCancel={() => ask(null)}
        />
      )}
    </PassengerSheet>
  );
}
