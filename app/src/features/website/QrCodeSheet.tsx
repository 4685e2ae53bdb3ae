import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-qr-code';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { lightColors, radius, spacing } from '../../ui/theme/tokens.ts';
import { formatWebAddress } from './format-web-address.ts';

export function QrCodeSheet({ url, onClose }: { url: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Scan to visit" onClose={onClose}>
      <View accessible role="img" aria-label="QR code of your web address" style={styles.quietZone}>
        <QRCode value={url} size={224} level="M" fgColor={lightColors.text} bgColor={lightColors.card} />
      </View>
      <Text selectable variant="strong" isCentered>
        {formatWebAddress(url)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Scanners need a light margin around the code, also in the dark theme.
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radius.card,
    backgroundColor: lightColors.card,
  },
});
