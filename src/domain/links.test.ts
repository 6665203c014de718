import { isAllowedLink, splitLinks } from './links';

it.each(['https://example.com', 'HTTP://example.com', 'mailto:a@example.com'])(
  'allows %s',
  (url) => {
    expect(isAllowedLink(url)).toBe(true);
  },
);

it.each([
  'javascript:alert(1)',
  'tel:112',
  'pentad://delete-account',
  'file:///a',
  '//example.com',
])('refuses %s', (url) => {
  expect(isAllowedLink(url)).toBe(false);
});

it('leaves the punctuation around an address out of its link', () => {
  expect(splitLinks('See (https://example.com/a?b=1).')).toEqual([
    { text: 'See (', isLink: false },
    { text: 'https://example.com/a?b=1', isLink: true },
    { text: ').', isLink: false },
  ]);
});
