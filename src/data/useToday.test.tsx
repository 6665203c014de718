import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

afterEach(() => jest.useRealTimers());

it('advances at local midnight while the app stays open', () => {
  jest.useFakeTimers({ now: new Date(2027, 1, 28, 23, 59, 45) });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe('2027-03-01');
});
