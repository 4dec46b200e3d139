import type { CaptainCard } from '@river-ferry/contract/captains';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Entry, Row, Text, useTheme } from '../../ui/index.ts';
import { BoatPhoto } from './boat-photo.tsx';
import { useTexts } from './texts.ts';

function Rating({ captain: { rating, ratingCount: count } }: { captain: CaptainCard }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { colors } = useTheme();
  if (rating === null) {
    return (
      <Text variant="label" color="good">
        {t('unrated')}
      </Text>
    );
  }
  const figure = format.decimal(rating);
  return (
    <Row gap="xs" role="img" aria-label={t('rated', { rating: figure, count })} accessible>
      <Star size={14} color={colors.accent} fill={colors.accent} />
      <Text variant="label" tabular>
        {figure}
      </Text>
    </Row>
  );
}

interface CaptainLineProps {
  captain: CaptainCard;
  /** False where the server would refuse the photo: before there is an offer or a ticket. */
  showsPhoto?: boolean;
  /** At the end of the line, such as a price. */
  children?: ReactNode;
}

/** A boat with its captain's name and rating. */
export function CaptainLine({ captain, showsPhoto = true, children }: CaptainLineProps): ReactElement {
  return (
    <Entry
      lead={<BoatPhoto photoId={showsPhoto ? captain.boat.photoId : null} style={{ width: 48, height: 48 }} />}
      aside={children}
    >
      <Text variant="strong" numberOfLines={2}>
        {captain.boat.name}
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        <Rating captain={captain} />
        <Text variant="small" color="quiet" numberOfLines={1}>
          {captain.name}
        </Text>
      </Row>
    </Entry>
  );
}
