import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import type { ReactElement, ReactNode } from 'react';
import { Button, ListGroup, ListRow, Sheet, Text } from '../../ui/index.ts';
import { useTicketWords } from '../ticket/index.ts';
import { useTexts } from './texts.ts';
import type { Sold } from './use-sale.ts';

export function SoldSheet({
  sold,
  onClose,
  children,
}: {
  sold: Sold;
  onClose(): void;
  children?: ReactNode;
}): ReactElement {
  const t = useTexts();
  const words = useTicketWords();
  return (
    <Sheet visible title={t('sold', sold)} onClose={onClose} footer={<Button label={t('done')} onPress={onClose} />}>
      {children}
      <ListGroup>
        {sold.tickets.flatMap(({ code, placeId }) =>
          placeId ? (
            <ListRow
              key={code}
              icon={TicketCheck}
              tone="good"
              title={words.place(placeId)}
              subtitle={formatTicketCode(code)}
            />
          ) : (
            []
          ),
        )}
      </ListGroup>
      <Text color="quiet">{t('soldMessage')}</Text>
    </Sheet>
  );
}
