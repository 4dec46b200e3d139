import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Ship from 'lucide-react-native/icons/ship';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Card, Column, Icon, IconTile, makeStyles, Row, space, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const SMALL_TILES = [
  { name: 'taxi', path: '/taxi', icon: Sailboat, tone: 'warn' },
  { name: 'shared', path: '/shared', icon: Users, tone: 'good' },
] as const;

export function Tiles(): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  return (
    <Column>
      <Card onPress={() => router.push('/search')} style={styles.main}>
        <Icon icon={Ship} color="onAction" size={32} />
        <Column gap="none" grow>
          <Text variant="heading" color="onAction">
            {t('intercity')}
          </Text>
          <Text variant="small" color="onAction">
            {t('intercityHint')}
          </Text>
        </Column>
        <Icon icon={ArrowRight} color="onAction" />
      </Card>
      <Row gap="md" align="stretch">
        {SMALL_TILES.map(({ name, path, icon, tone }) => (
          <Card key={name} onPress={() => router.push(path)} style={styles.small}>
            <IconTile icon={icon} tone={tone} />
            <Column gap="none">
              <Text variant="strong" maxFontSizeMultiplier={1.4}>
                {t(name)}
              </Text>
              <Text variant="small" color="quiet" maxFontSizeMultiplier={1.4}>
                {t(`${name}Hint`)}
              </Text>
            </Column>
          </Card>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  main: { flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: 84, backgroundColor: colors.action },
  small: { flex: 1, gap: space.sm, padding: space.md },
}));
