import type { Pier } from '@river-ferry/contract/piers';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/index.ts';
import { Card, Column, Divider, type Glyph, Icon, IconButton, size, space, Text, Touchable } from '../../ui/index.ts';
import { PierPicker } from './pier-picker.tsx';
import { useTexts } from './texts.ts';

export interface PierRoute {
  from: Pier | undefined;
  to: Pier | undefined;
}

type End = keyof PierRoute;

const OTHER_END = { from: 'to', to: 'from' } as const;

interface SearchFieldProps {
  icon: Glyph;
  label: string;
  value: string;
  isEmpty?: boolean;
  onPress: () => void;
}

/** One row of a search form, which opens a picker. */
export function SearchField({ icon, label, value, isEmpty, onPress }: SearchFieldProps): ReactElement {
  const t = useTexts();
  return (
    <Touchable aria-label={t('fieldValue', { label, value })} onPress={onPress} style={styles.field}>
      <Icon icon={icon} color="action" size={20} />
      <Column gap="none" grow>
        <Text variant="caption" color="quiet">
          {label}
        </Text>
        <Text variant={isEmpty ? 'body' : 'strong'} color={isEmpty ? 'quiet' : 'text'}>
          {value}
        </Text>
      </Column>
    </Touchable>
  );
}

interface RouteFieldsProps {
  route: PierRoute;
  onChange: (route: PierRoute) => void;
  /** The ids of the piers that voyages from the origin go to. */
  destinations?: readonly string[];
  /** More `SearchField`s for the same card. */
  children?: ReactNode;
}

/** The two piers of a search, with their pickers and the swap button. */
export function RouteFields({ route, onChange, destinations, children }: RouteFieldsProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const [picking, setPicking] = useState<End | null>(null);

  function pick(end: End, pier: Pier): void {
    const other = OTHER_END[end];
    // Picking the pier that stands at the other end turns the route around.
    const next = { ...route, [end]: pier, ...(route[other]?.id === pier.id && { [other]: route[end] }) };
    onChange(next);
    setPicking(next[other] ? null : other);
  }

  function field(end: End, icon: Glyph): ReactElement {
    const pier = route[end];
    const value = pier ? format.name(pier) : t('choosePier');
    return <SearchField icon={icon} label={t(end)} value={value} isEmpty={!pier} onPress={() => setPicking(end)} />;
  }

  return (
    <Card flush>
      <View style={styles.route}>
        <Column gap="none" grow>
          {field('from', CircleDot)}
          <Divider />
          {field('to', MapPin)}
        </Column>
        <IconButton
          label={t('swap')}
          icon={ArrowUpDown}
          variant="secondary"
          onPress={() => onChange({ from: route.to, to: route.from })}
        />
      </View>
      {children && <Divider />}
      {children}
      {picking && (
        <PierPicker
          key={picking}
          title={t(picking)}
          reachable={picking === 'to' ? destinations : undefined}
          onPick={(pier) => pick(picking, pier)}
          onClose={() => setPicking(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
