import type { PeriodTotal } from '@river-ferry/contract/earnings';
import { PERIODS, type Period } from '@river-ferry/domain/earnings';
import { addDays, type CalendarDate } from '@river-ferry/domain/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useRefreshOnFocus, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { earningsResource } from '../../sync/resources/earnings.ts';
import {
  Card,
  Column,
  Divider,
  IconButton,
  Row,
  SavedDataState,
  Screen,
  Segmented,
  space,
  Text,
} from '../../ui/index.ts';
import { CaptainsTab } from '../captain/index.ts';
import { Amounts } from './amounts.tsx';
import { Balance } from './balance.tsx';
import { BarChart, periodName } from './bar-chart.tsx';
import { EarnedRides } from './earned-rides.tsx';
import { useTexts } from './texts.ts';

interface TotalCardProps {
  period: Period;
  total: PeriodTotal;
  chart: ReactNode;
  arrows: ReactNode;
}

function TotalCard({ period, total, chart, arrows }: TotalCardProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  // In full, as the captain was paid them, so that with the commission they add up to the total.
  const { online, direct, unpaid } = total.fares ?? total;
  const amounts = { online, direct, unpaid, commission: -total.commission };
  const parts = (['online', 'direct', 'unpaid', 'commission'] as const).filter((part) => amounts[part] !== 0);
  return (
    <Card>
      <Column gap="none">
        <Text variant="label" color="quiet">
          {`${periodName(format, period, total)} · ${t('rides', { count: total.rides })}`}
        </Text>
        <Row justify="space-between" wrap>
          <Text variant="display" tabular level={2}>
            {format.money(total.net)}
          </Text>
          {arrows}
        </Row>
      </Column>
      {chart}
      {parts.length > 0 && <Divider />}
      {parts.length > 0 && <Amounts lines={parts.map((part) => [t(part), amounts[part]])} />}
    </Card>
  );
}

function Totals(): ReactElement {
  const t = useTexts();

  const [period, setPeriod] = useState<Period>('day');
  /** The last day of each chart that the captain has stepped back to. */
  const [steps, setSteps] = useState<CalendarDate[]>([]);
  const [chosenStart, choose] = useState<CalendarDate | null>(null);
  const until = steps.at(-1);
  const saved = useResource(earningsResource, { period, until });
  // No event tells of a new day.
  useRefreshOnFocus(earningsResource, { period, until });

  const totals = saved.data?.periods ?? [];
  const [first] = totals;
  const total = totals.find(({ start }) => start === chosenStart) ?? totals.at(-1);
  const arrows = (
    <Row gap="xs">
      <IconButton
        label={t('earlier')}
        icon={ChevronLeft}
        repeats
        variant="secondary"
        disabled={!first}
        onPress={() => first && setSteps([...steps, addDays(first.start, -1)])}
      />
      <IconButton
        label={t('later')}
        icon={ChevronRight}
        repeats
        variant="secondary"
        disabled={!until}
        onPress={() => setSteps(steps.slice(0, -1))}
      />
    </Row>
  );

  const header = (
    <Column gap="lg" style={{ paddingBottom: space.md }}>
      <Segmented
        label={t('period')}
        options={PERIODS.map((value) => ({ value, label: t(value) }))}
        value={period}
        onChange={(next) => {
          setPeriod(next);
          setSteps([]);
          choose(null);
        }}
      />
      {saved.data && total ? (
        <>
          <TotalCard
            period={period}
            total={total}
            arrows={arrows}
            chart={<BarChart period={period} totals={totals} chosen={total} onChoose={({ start }) => choose(start)} />}
          />
          <Balance earnings={saved.data} />
          <Text variant="heading" level={2}>
            {t('ridesTitle')}
          </Text>
        </>
      ) : (
        <>
          {until && <Row justify="flex-end">{arrows}</Row>}
          <SavedDataState of={saved} />
        </>
      )}
    </Column>
  );

  return (
    <Screen title={t('title')} back={false} scroll={false}>
      <EarnedRides period={period} total={total} header={header} onRefresh={saved.refresh} />
    </Screen>
  );
}

export function EarningsScreen(): ReactElement {
  return <CaptainsTab title={useTexts()('title')}>{() => <Totals />}</CaptainsTab>;
}
