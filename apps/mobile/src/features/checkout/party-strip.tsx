import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles, Row, radius, size, space, Text, Touchable } from '../../ui/index.ts';
import { useTicketWords } from '../ticket/index.ts';
import type { DraftTraveller } from './draft.ts';
import { useTexts } from './texts.ts';

interface PartyStripProps {
  travellers: readonly DraftTraveller[];
  activeKey: number | undefined;
  onActivate: (key: number) => void;
}

/** Each traveller with their place. The next tap on the plan seats the marked one. */
export function PartyStrip({ travellers, activeKey, onActivate }: PartyStripProps): ReactElement {
  const t = useTexts();
  const words = useTicketWords();
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.fill}>
      <Row role="radiogroup" aria-label={t('placesFor')} style={styles.fill}>
        {travellers.map(({ key, fareType, placeId }, index) => (
          <Touchable
            key={key}
            role="radio"
            aria-checked={key === activeKey}
            onPress={() => onActivate(key)}
            style={[styles.traveller, key === activeKey && styles.active]}
          >
            <Text variant="caption" color="quiet">
              {`${index + 1} · ${words.fare(fareType)}`}
            </Text>
            <Text variant="label" color={placeId ? 'text' : 'quiet'}>
              {placeId ? words.place(placeId) : t('noPlaceYet')}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  traveller: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.ground,
  },
  active: { borderColor: colors.action },
}));
