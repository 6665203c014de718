import { html } from './html';

it('escapes interpolated text', () => {
  const text = `<b>"A" & 'B'</b>`;

  expect(html`${text}`.markup).toBe('&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;');
});

it('does not escape nested templates again', () => {
  const items = ['<', '>'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>&lt;</i><i>&gt;</i></p>');
});

it('renders zero, and nothing for false, null and undefined', () => {
  expect(html`${[0, false, null, undefined]}`.markup).toBe('0');
});
