import { html } from '../html';

describe('html', () => {
  test('escapes markup and quotes in text', () => {
    expect(html`${`<b a="1" b='2'>&`}`.markup).toBe('&#60;b a=&#34;1&#34; b=&#39;2&#39;&#62;&#38;');
  });

  test('inserts nested templates without escaping them twice', () => {
    const items = ['a', '<'].map((text) => html`<i>${text}</i>`);
    expect(html`<p>${items}</p>`.markup).toBe('<p><i>a</i><i>&#60;</i></p>');
  });

  test('inserts zero, and nothing for absent values', () => {
    expect(html`${0}${false}${null}${undefined}`.markup).toBe('0');
  });
});
