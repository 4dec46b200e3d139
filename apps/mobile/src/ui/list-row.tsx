import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card.tsx';
import { type Glyph, Icon, IconTile } from './icon.tsx';
import { Column, Divider, Row } from './layout.tsx';
import { Text, useIsTextLarge } from './text.tsx';
import { makeStyles, type Tone } from './theme.tsx';
import { radius, size, space } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface RowContent {
  title: string;
  subtitle?: string;
  /** A badge under the words. */
  below?: ReactNode;
  icon?: Glyph;
  tone?: Tone;
}

function Content({ title, subtitle, below, icon, tone }: RowContent): ReactElement {
  const isLarge = useIsTextLarge();
  return (
    <>
      {icon && !isLarge && <IconTile icon={icon} tone={tone} />}
      <Column gap="none" grow>
        <Text variant="strong" color={tone === 'bad' ? 'bad' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="quiet">
            {subtitle}
          </Text>
        ) : null}
        {below ? <Row style={{ marginTop: space.xs }}>{below}</Row> : null}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContent {
  /** A short value at the end of the row. */
  value?: string;
  /** A badge; or, in a row with no `onPress`, a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ value, trailing, onPress, ...content }: ListRowProps): ReactElement {
  const styles = useStyles();
  const isLarge = useIsTextLarge();
  const shownValue = value ? (
    <Text color="quiet" align="right" tabular style={!isLarge && styles.value}>
      {value}
    </Text>
  ) : null;
  const inside = (
    <>
      <Content {...content} below={(isLarge && shownValue) || content.below} />
      {!isLarge && shownValue}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{inside}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {inside}
      <Icon icon={ChevronRight} color="quiet" size={18} />
    </Touchable>
  );
}

/** Rows on one card, with lines between them. Give it `role="radiogroup"` and a label around `RadioRow`s. */
export function ListGroup({
  children,
  ...props
}: {
  children: ReactNode;
  role?: 'radiogroup';
  'aria-label'?: string;
}): ReactElement {
  return (
    <Card flush {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface ToggleProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Content {...content} />
      <View style={[styles.track, value && styles.trackOn, disabled && styles.faded]}>
        <View style={styles.thumb}>{value && <Icon icon={Check} color="action" size={14} />}</View>
      </View>
    </Touchable>
  );
}

interface RadioRowProps extends RowContent {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function RadioRow({ selected, onPress, disabled, ...content }: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.faded]}
    >
      <Content {...content} />
      <View style={[styles.mark, styles.radio, selected && styles.radioOn]} />
    </Touchable>
  );
}

type CheckboxProps = Pick<ToggleProps, 'value' | 'onChange' | 'disabled'> & { label: string; hint?: string };

export function Checkbox({ label, hint, value, onChange, disabled }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.checkbox, disabled && styles.faded]}
    >
      <View style={[styles.mark, value && styles.markOn]}>
        {value && <Icon icon={Check} color="onAction" size={size.smallIcon} />}
      </View>
      <Column gap="none" grow>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" color="quiet">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  value: { maxWidth: '50%' },
  faded: { opacity: 0.5 },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.action, alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  mark: {
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  markOn: { backgroundColor: colors.action, borderColor: colors.action },
  radio: { borderRadius: radius.round },
  radioOn: { borderWidth: 7, borderColor: colors.action },
}));
