import { type ReactElement, type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from './button.tsx';
import { ConfirmDialog } from './sheet.tsx';
import { showFailure } from './toast.tsx';

interface ConfirmedButtonProps {
  button: Omit<ButtonProps, 'onPress'>;
  title: string;
  message: string;
  /** The button's own label, unless given. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): Promise<unknown>;
  /** Under the message. */
  children?: ReactNode;
}

/** A button for what can't be undone. */
export function ConfirmedButton({ button, onConfirm, ...dialog }: ConfirmedButtonProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      <ConfirmDialog
        confirmLabel={button.label}
        {...dialog}
        visible={isAsking}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onConfirm().catch(showFailure);
        }}
      />
    </>
  );
}
