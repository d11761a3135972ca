import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import Reanimated from 'react-native-reanimated';

import { advanceTime } from '../../../test-support/advanceTime';
import { FittedAmount } from '../FittedAmount';
import { Skeleton } from '../Skeleton';
import { StatusDisc } from '../StatusDisc';
import { renderThemed } from './renderThemed';

afterEach(() => jest.useRealTimers());

test('a placeholder has no pulsing view 100 ms after it mounts', async () => {
  jest.useFakeTimers();
  await renderThemed(<Skeleton />);

  await advanceTime(100);

  expect(screen.UNSAFE_queryAllByType(Reanimated.View)).toHaveLength(0);
});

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

  test(`a placeholder that lasts a second has ${expectedCount} pulsing views`, async () => {
    jest.useFakeTimers();
    await renderThemed(<Skeleton />);

    await advanceTime(1_000);

    expect(screen.UNSAFE_queryAllByType(Reanimated.View)).toHaveLength(expectedCount);
  });

  test(`a change to success starts ${expectedCount} springs`, async () => {
    const spring = jest.spyOn(Animated, 'spring');
    await renderThemed(<StatusDisc status="pending" />);

    await screen.rerenderAsync(<StatusDisc status="success" />);

    expect(spring).toHaveBeenCalledTimes(expectedCount);
  });
});
