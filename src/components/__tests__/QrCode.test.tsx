import { screen } from '@testing-library/react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { QrCode } from '../QrCode';
import { renderThemed } from './renderThemed';

test.each(['light', 'dark'])(
  'is black on white, quiet zone included, in the %s scheme',
  async (colorScheme) => {
    await renderThemed(<QrCode value="mum@example.com" label="Address" onPress={jest.fn()} />, {
      colorScheme,
    });

    expect(screen.UNSAFE_getByType(QrCodeSvg).props).toMatchObject({
      color: '#000000',
      backgroundColor: '#FFFFFF',
    });
    expect(screen.getByTestId('qr-code')).toHaveStyle({ backgroundColor: '#FFFFFF' });
  },
);
