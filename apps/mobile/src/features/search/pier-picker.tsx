import type { Pier } from '@river-ferry/contract/piers';
import Anchor from 'lucide-react-native/icons/anchor';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { piersResource, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Badge, Divider, EmptyState, FilterField, List, ListRow, Sheet, space } from '../../ui/index.ts';
import { matchPiers } from './match-piers.ts';
import { useTexts } from './texts.ts';

interface PierPickerProps {
  title: string;
  /** The ids of the piers that voyages go to, which come first. */
  reachable?: readonly string[];
  onPick: (pier: Pier) => void;
  onClose: () => void;
}

/** A sheet of all piers that narrows as one types. It is open for as long as it is rendered. */
export function PierPicker({ title, reachable = [], onPick, onClose }: PierPickerProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { data: piers } = useResource(piersResource);
  const [typed, setTyped] = useState('');
  const isReachable = ({ id }: Pier): boolean => reachable.includes(id);
  const sorted = [...piers].sort(
    (a, b) => Number(isReachable(b)) - Number(isReachable(a)) || format.name(a).localeCompare(format.name(b)),
  );
  const matches = matchPiers(sorted, typed);
  const otherName = (pier: Pier): string | undefined =>
    [pier.name, pier.nameEn].find((name) => name !== format.name(pier));

  return (
    <Sheet visible tall title={title} onClose={onClose}>
      <FilterField
        label={t('pierName')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => typed.trim() && matches[0] && onPick(matches[0])}
        autoFocus
        enterKeyHint="search"
      />
      <View style={styles.list}>
        <List
          data={matches}
          keyExtractor={(pier) => pier.id}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<EmptyState icon={Search} title={t('noPier')} message={t('noPierHint')} />}
          renderItem={({ item }) => (
            <ListRow
              icon={Anchor}
              title={format.name(item)}
              subtitle={otherName(item)}
              trailing={isReachable(item) && <Badge tone="info" label={t('hasVoyages')} />}
              onPress={() => onPick(item)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -space.lg, marginBottom: -space.lg } });
