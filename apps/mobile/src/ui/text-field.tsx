import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { textScale } from '../platform/text-scale.ts';
import { useAnnouncement } from './announce.ts';
import { type Glyph, Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { makeStyles, useTheme } from './theme.tsx';
import { mostGrowth, radius, size, space } from './tokens.ts';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, for a search or chat box whose place explains it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: Glyph;
  /** A unit or a button inside the box, at its end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldError({ children, id }: { children: string; id?: string }): ReactElement {
  useAnnouncement(children);
  return (
    <Row gap="xs" align="flex-start" role="alert" id={id}>
      <View style={{ paddingTop: 2 }}>
        <Icon icon={CircleAlert} color="bad" size={size.smallIcon} />
      </View>
      <Text variant="small" color="bad">
        {children}
      </Text>
    </Row>
  );
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  const description = { 'aria-invalid': Boolean(error), 'aria-describedby': note ? noteId : undefined };
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Row style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} color="quiet" size={20} />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={mostGrowth.strong}
          {...description}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </Row>
      {error ? <FieldError id={noteId}>{error}</FieldError> : null}
      {hint && !error ? (
        <Text variant="small" color="quiet" id={noteId}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The box above a list that narrows it. */
export function FilterField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      icon={Search}
      autoComplete="off"
      autoCorrect={false}
      maxLength={100}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, controlHeight }) => ({
  box: {
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlHeight - 2,
    paddingVertical: space.md,
    fontSize: 17 * Math.min(mostGrowth.strong, textScale),
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
