import type { VoyageSummary } from '@river-ferry/contract/trips';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Badge, Card, Column, Divider, Entry, JourneyLine, Row, Text } from '../../ui/index.ts';
import { useTicketWords } from '../ticket/index.ts';
import { useTexts } from './texts.ts';

const FEW_PLACES = 5;

interface VoyageCardProps {
  voyage: VoyageSummary;
  /** The piers' names. */
  from: string;
  to: string;
  people: number;
  /** Places that the user holds here, which a new hold can have. */
  ownPlaces: number;
  /** The voyage that is being changed from, which can't be picked. */
  isBooked?: boolean;
  onOpen: () => void;
}

export function VoyageCard({ voyage, from, to, people, ownPlaces, isBooked, onOpen }: VoyageCardProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const words = useTicketWords();
  const { departAt, arriveAt, delayMin, stopsBetween, hasCabins } = voyage;
  const count = voyage.freePlaces + ownPlaces;
  const isScarce = count <= FEW_PLACES || count < people;
  const stops = stopsBetween > 0 ? t('stops', { count: stopsBetween }) : t('direct');
  return (
    <Card onPress={count > 0 && !isBooked ? onOpen : undefined}>
      {(delayMin !== 0 || hasCabins || ownPlaces > 0) && (
        <Row wrap>
          {delayMin !== 0 && <Badge tone="warn" icon={Clock} label={words.delay(delayMin)} />}
          {ownPlaces > 0 && <Badge tone="info" icon={Timer} label={t('yourHold')} />}
          {hasCabins && <Badge icon={BedDouble} label={t('cabins')} />}
        </Row>
      )}
      <JourneyLine departAt={departAt} arriveAt={arriveAt} from={from} to={to} muted={count === 0 || isBooked} />
      <Divider />
      <Entry
        aside={
          count === 0 || isBooked ? (
            <Badge label={t(isBooked ? 'yourVoyage' : 'soldOut')} />
          ) : (
            <Column gap="none" align="flex-end">
              <Text variant="title" color="action" tabular>
                {hasCabins && <Text variant="small" color="quiet">{`${t('fromPrice')} `}</Text>}
                {format.money(voyage.lowestPrice)}
              </Text>
              {people > 1 && (
                <Text variant="caption" color="quiet" tabular>
                  {t('partyPrice', { price: voyage.partyPrice })}
                </Text>
              )}
            </Column>
          )
        }
      >
        <Text variant="small" color="quiet">
          {`${voyage.vesselName} · ${stops.replaceAll(' ', '\u00A0')}`}
        </Text>
        {count > 0 && !isBooked && (
          <Text variant="label" color={isScarce ? 'warn' : 'good'}>
            {t(isScarce ? 'fewPlaces' : 'places', { count })}
          </Text>
        )}
      </Entry>
    </Card>
  );
}
