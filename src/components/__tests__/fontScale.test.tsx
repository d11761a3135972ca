import { screen } from '@testing-library/react-native';

import { Text } from '../Text';
import { TextField } from '../TextField';
import { renderThemed } from './renderThemed';

describe.each([
  { fontScale: 1, expectedFontSize: 15 },
  { fontScale: 1.1, expectedFontSize: 16.5 },
  { fontScale: 1.2, expectedFontSize: 18 },
  { fontScale: 3, expectedFontSize: 18 },
])('at a system font scale of $fontScale', ({ fontScale, expectedFontSize }) => {
  test(`body text is ${expectedFontSize} px, with native scaling off`, async () => {
    await renderThemed(<Text>Digital Cash</Text>, { fontScale });

    expect(screen.getByText('Digital Cash')).toHaveStyle({ fontSize: expectedFontSize });
    expect(screen.getByText('Digital Cash')).toHaveProp('allowFontScaling', false);
  });

  test(`an input is ${expectedFontSize} px, with native scaling off`, async () => {
    await renderThemed(<TextField label="Name" />, { fontScale });

    expect(screen.getByLabelText('Name')).toHaveStyle({ fontSize: expectedFontSize });
    expect(screen.getByLabelText('Name')).toHaveProp('allowFontScaling', false);
  });
});
