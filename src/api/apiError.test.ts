import { ApiError } from './apiError';

it.each([
  [undefined, 'network'],
  [200, 'server'],
  [401, 'unauthorized'],
  [403, 'rejected'],
  [408, 'server'],
  [409, 'rejected'],
  [410, 'rejected'],
  [422, 'rejected'],
  [429, 'server'],
  [500, 'server'],
  [503, 'server'],
])('classifies status %s as %s', (status, expectedKind) => {
  expect(new ApiError('request failed', status).kind).toBe(expectedKind);
});
