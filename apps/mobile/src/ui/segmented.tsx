import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { makeStyles } from './theme.tsx';
import { BAR_GROWTH, radius, size, space } from './tokens.ts';
import { Touchable } from './touchable.tsx';

export interface SegmentedProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `tabs` switch what is shown below; the default is a choice, read as radio buttons. */
  kind?: 'choice' | 'tabs';
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  kind = 'choice',
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={kind === 'tabs' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(kind === 'tabs'
              ? { role: 'tab', 'aria-selected': isChosen }
              : { role: 'radio', 'aria-checked': isChosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text
              maxFontSizeMultiplier={BAR_GROWTH}
              variant="label"
              color={isChosen ? 'onAction' : 'text'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control - 2,
  },
  chosen: { backgroundColor: colors.action },
}));
