import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { FittedAmount } from '../FittedAmount';
import { StatusDisc } from '../StatusDisc';
import { renderThemed } from './renderThemed';

describe.each([
  { isEnabled: false, expectedCount: 1 },
  { isEnabled: true, expectedCount: 0 },
])('with Reduce Motion set to $isEnabled', ({ isEnabled, expectedCount }) => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isEnabled);
  });

  test(`a changed balance starts ${expectedCount} fades`, async () => {
    const timing = jest.spyOn(Animated, 'timing');
    await renderThemed(<FittedAmount value="$1.00" fadesOnChange />);

    await screen.rerenderAsync(<FittedAmount value="$2.00" fadesOnChange />);

    expect(timing).toHaveBeenCalledTimes(expectedCount);
  });

  test(`a change to success starts ${expectedCount} springs`, async () => {
    const spring = jest.spyOn(Animated, 'spring');
    await renderThemed(<StatusDisc status="pending" />);

    await screen.rerenderAsync(<StatusDisc status="success" />);

    expect(spring).toHaveBeenCalledTimes(expectedCount);
  });
});
