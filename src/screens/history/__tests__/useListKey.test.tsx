import { renderHook } from '@testing-library/react-native';

import { useListKey } from '../useListKey';

const ROWS = Array.from({ length: 50 }, (_, index) => ({ id: `row-${index}` }));

function hasKeyChanged(previous, next) {
  const { result, rerender } = renderHook(({ query, rows }) => useListKey(query, rows), {
    initialProps: previous,
  });
  const previousKey = result.current;
  rerender(next);
  return result.current !== previousKey;
}

test('changes when a new query finds other rows', () => {
  expect(hasKeyChanged({ query: 'm', rows: ROWS }, { query: 'mu', rows: ROWS.slice(1) })).toBe(
    true,
  );
});

test('stays when a new query finds the same rows', () => {
  expect(hasKeyChanged({ query: 'm', rows: ROWS }, { query: 'mu', rows: [...ROWS] })).toBe(false);
});

test('stays when a sync adds a row', () => {
  expect(
    hasKeyChanged({ query: '', rows: ROWS.slice(1, 5) }, { query: '', rows: ROWS.slice(0, 5) }),
  ).toBe(false);
});

test('stays when a sync removes a row of a long list', () => {
  expect(hasKeyChanged({ query: '', rows: ROWS }, { query: '', rows: ROWS.slice(1) })).toBe(false);
});

test('changes when a sync removes a row of a short list', () => {
  expect(
    hasKeyChanged({ query: '', rows: ROWS.slice(0, 5) }, { query: '', rows: ROWS.slice(1, 5) }),
  ).toBe(true);
});
