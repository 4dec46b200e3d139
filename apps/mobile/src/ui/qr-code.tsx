import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { fixed, radius } from './tokens.ts';

interface QrCodeProps {
  value: string;
  /** What a screen reader calls it. */
  label: string;
  /** The side of the white square. */
  size?: number;
}

/** Black on white in both themes, inside the blank margin that scanners need. */
export function QrCode({ value, label, size = 248 }: QrCodeProps): ReactElement {
  // Four modules of the sparsest code in use (33 across, for a payment link), and more of any denser one.
  const quietZone = Math.round(size / 10);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: 'center', padding: quietZone, borderRadius: radius.control, backgroundColor: fixed.qrPaper }}
    >
      <QRCode value={value} size={size - 2 * quietZone} ecl="M" color={fixed.qrInk} backgroundColor={fixed.qrPaper} />
    </View>
  );
}
