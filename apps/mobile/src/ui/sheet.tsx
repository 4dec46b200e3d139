import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  type GestureResponderEvent,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { holdOffSecondTap, isSecondTap } from '../platform/second-tap.ts';
import { Button, IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTexts } from './texts.ts';
import { makeStyles } from './theme.tsx';
import { ToastHost } from './toast.tsx';
import { BAR_GROWTH, radius, size, space } from './tokens.ts';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** Fills the height and doesn't scroll, for content with a list of its own. */
  tall?: boolean;
}

// A sheet covers the whole window, so the insets that bars and banners have used up apply again.
const windowInsets = initialWindowMetrics?.insets ?? { top: 0, bottom: 0 };

export function Sheet({ visible, title, onClose, children, footer, tall }: SheetProps): ReactElement | null {
  const t = useTexts();
  const styles = useStyles();
  if (!visible) return null;

  function closeByScrim(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    holdOffSecondTap(event);
    onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On the web a modal gets its role and its focus only when an animation has ended.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.sheet, tall && styles.fill]}>
          <Row style={styles.header}>
            <Text maxFontSizeMultiplier={BAR_GROWTH} variant="heading" level={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton label={t('close')} icon={X} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={closeByScrim} style={[StyleSheet.absoluteFill, styles.behind]} />
      </KeyboardAvoidingView>
      <ToastHost sheetInsets={windowInsets} />
    </Modal>
  );
}

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Says what will happen: "Delete document", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Use it in place of `Alert.alert`, which does nothing on the web. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const t = useTexts();
  return (
    <Sheet
      visible={props.visible}
      title={props.title}
      onClose={props.onCancel}
      footer={
        <>
          <Button
            label={props.confirmLabel}
            variant={props.destructive ? 'danger' : 'primary'}
            busy={props.busy}
            onPress={props.onConfirm}
          />
          <Button label={props.cancelLabel ?? t('cancel')} variant="plain" onPress={props.onCancel} />
        </>
      }
    >
      {props.message ? <Text color="quiet">{props.message}</Text> : null}
      {props.children}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: windowInsets.top + space.xl,
    backgroundColor: colors.scrim,
  },
  behind: { zIndex: 0, cursor: 'auto' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingBottom: windowInsets.bottom,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  fill: { flex: 1 },
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { padding: space.lg, paddingTop: space.sm },
}));
