import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, Row, radius, space, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const PLACE_LOOKS = ['free', 'chosen', 'held', 'sold'] as const;
export type PlaceLook = (typeof PLACE_LOOKS)[number];

const SIGNS = {
  chosen: { icon: Check, color: 'onAction' },
  held: { icon: Clock, color: 'warn' },
  sold: { icon: X, color: 'quiet' },
} as const;

interface PlaceMarkProps {
  look: PlaceLook;
  /** Left out in the legend. */
  label?: string;
  isBerth?: boolean;
}

/** A seat or a berth from above. Each state has a sign of its own, besides its colour. */
export function PlaceMark({ look, label, isBerth }: PlaceMarkProps): ReactElement {
  const styles = useStyles();
  const showsLabel = label !== undefined && (look === 'free' || look === 'chosen');
  return (
    <View style={[styles.mark, styles[look], label !== undefined && (isBerth ? styles.berth : styles.seat)]}>
      {look !== 'free' && <Icon {...SIGNS[look]} size={label && !showsLabel ? 16 : 12} />}
      {showsLabel && (
        <Text
          variant="caption"
          color={look === 'free' ? 'action' : 'onAction'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

export function Legend(): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  return (
    <Row aria-hidden wrap justify="center" style={styles.legend}>
      {PLACE_LOOKS.map((look) => (
        <Row key={look} gap="xs">
          <View style={styles.sample}>
            <PlaceMark look={look} />
          </View>
          <Text variant="caption" color="quiet">
            {t(look)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 6, borderWidth: 1.5 },
  // The thick edge is the backrest: seats face the bow.
  seat: { borderTopLeftRadius: radius.control, borderTopRightRadius: radius.control, borderBottomWidth: 5 },
  berth: { borderLeftWidth: 7 },
  free: { backgroundColor: colors.actionSoft, borderColor: colors.action },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
  held: { backgroundColor: colors.warnSoft, borderColor: colors.accent },
  sold: { backgroundColor: colors.sunken, borderColor: colors.line },
  legend: { marginHorizontal: -space.md, marginVertical: -space.xs },
  sample: { width: 18, height: 18 },
}));
