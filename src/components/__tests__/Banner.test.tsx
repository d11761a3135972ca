import { AccessibilityInfo } from 'react-native';

import { Banner } from '../Banner';
import { renderThemed } from './renderThemed';

test.each([
  [{ variant: 'danger' }, [['Lead. Message.']]],
  [{ announced: true }, [['Lead. Message.']]],
  [{ variant: 'warning' }, []],
] as const)('a banner with props=%j announces %j', async (props, expectedCalls) => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await renderThemed(<Banner {...props} lead="Lead." message="Message." />);

  expect(announce.mock.calls).toEqual(expectedCalls);
});
