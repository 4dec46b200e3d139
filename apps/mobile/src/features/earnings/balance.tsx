import type { Earnings } from '@river-ferry/contract/earnings';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Card, ListGroup, ListRow, Section, Sheet, Text } from '../../ui/index.ts';
import { Amounts } from './amounts.tsx';
import { useTexts } from './texts.ts';

function Details({ balance, payouts, commissionPct, payInstructions }: Earnings): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const lines = [
    [t('unpaidShare'), balance.unpaid],
    [t('direct'), balance.direct],
    [t('fees'), balance.fees],
    [t(balance.paidOut < 0 ? 'paidIn' : 'paidOut'), Math.abs(balance.paidOut)],
  ] as const;
  return (
    <>
      <Text variant="display" tabular>
        {format.money(Math.abs(balance.owed))}
      </Text>
      {balance.owed < 0 && (
        <Card>
          <Text color="quiet">{t('owedByYouWhy')}</Text>
          <Text variant="strong" level={3}>
            {t('whereToPay')}
          </Text>
          <Text selectable>{payInstructions || t('noInstructions')}</Text>
        </Card>
      )}
      <Section title={t('allTime')}>
        <Card>
          <Amounts lines={lines} />
        </Card>
        <Text variant="small" color="quiet">
          {t('commissionNow', { pct: commissionPct })}
        </Text>
      </Section>
      <Section title={t('payouts')}>
        {payouts.length === 0 ? (
          <Text color="quiet">{t('noPayouts')}</Text>
        ) : (
          <ListGroup>
            {payouts.map(({ id, amount, note, at }) => (
              <ListRow
                key={id}
                title={t(amount < 0 ? 'payment' : 'payout')}
                subtitle={[format.date(at, 'full'), note].filter(Boolean).join(' · ')}
                value={format.money(Math.abs(amount))}
              />
            ))}
          </ListGroup>
        )}
      </Section>
    </>
  );
}

/** Who owes whom, in one row that opens the rest. */
export function Balance({ earnings }: { earnings: Earnings }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const { owed } = earnings.balance;
  const title = t(owed === 0 ? 'settled' : owed > 0 ? 'owedToYou' : 'owedByYou');
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Wallet}
          tone={owed < 0 ? 'warn' : 'info'}
          title={owed === 0 ? title : `${title} ${format.money(Math.abs(owed))}`}
          subtitle={t(owed < 0 ? 'whereToPay' : 'balanceHint')}
          onPress={() => setOpen(true)}
        />
      </ListGroup>
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <Details {...earnings} />
      </Sheet>
    </>
  );
}
