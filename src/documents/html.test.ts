import { html, serializeHtml } from './html';

describe('html', () => {
  it('escapes markup characters in content', () => {
    expect(serializeHtml(html`<p>${'Frost & Co <Unit B>'}</p>`)).toBe(
      '<p>Frost &#38; Co &#60;Unit B&#62;</p>',
    );
  });

  it('escapes quotes in an attribute value', () => {
    expect(serializeHtml(html`<img alt="${`3/8" o'clock`}" />`)).toBe('<img alt="3/8&#34; o&#39;clock" />');
  });

  it('does not escape a nested template again', () => {
    const items = ['a & b', 'c'].map((text) => html`<b>${text}</b>`);

    expect(serializeHtml(html`<p>${items}</p>`)).toBe('<p><b>a &#38; b</b><b>c</b></p>');
  });

  it('emits zero, and nothing for null or false', () => {
    expect(serializeHtml(html`<p>${null}${false}${0}</p>`)).toBe('<p>0</p>');
  });
});
