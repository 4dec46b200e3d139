import type { ReactElement, ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { Text, useIsTextLarge } from './text.tsx';
import { useTheme } from './theme.tsx';
import { space } from './tokens.ts';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...props }: FlowProps): ReactElement {
  const flow = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[flow, grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...props }: FlowProps & { wrap?: boolean }): ReactElement {
  return <Column gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

interface EntryProps extends FlowProps {
  /** A picture before the words. */
  lead?: ReactNode;
  /** A price, a badge or buttons after them. With large text it moves under them rather than squeeze them. */
  aside?: ReactNode;
}

/** A few lines of words, with something at either end. */
export function Entry({ lead, aside, children, ...props }: EntryProps): ReactElement {
  const isLarge = useIsTextLarge();
  return (
    <Row gap="md" justify="flex-end" wrap={isLarge} {...props}>
      {lead}
      <Column gap="none" grow style={isLarge && styles.unsqueezed}>
        {children}
      </Column>
      {aside}
    </Row>
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.line }} />;
}

interface SectionProps {
  title: string;
  /** A link or a badge at the end of the title's line. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <Row justify="space-between">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  unsqueezed: { minWidth: '72%' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  section: { marginTop: space.sm },
});
