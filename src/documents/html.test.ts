import { html } from './html';

describe('html', () => {
  it('escapes markup characters in content', () => {
    expect(html`<p>${'Frost & Co <Unit B>'}</p>`.markup).toBe('<p>Frost &#38; Co &#60;Unit B&#62;</p>');
  });

  it('escapes quotes in an attribute value', () => {
    expect(html`<img alt="${`3/8" o'clock`}" />`.markup).toBe('<img alt="3/8&#34; o&#39;clock" />');
  });

  it('does not escape a nested template again', () => {
    const items = ['a & b', 'c'].map((text) => html`<b>${text}</b>`);

    expect(html`<p>${items}</p>`.markup).toBe('<p><b>a &#38; b</b><b>c</b></p>');
  });

  it('emits zero, and nothing for null or false', () => {
    expect(html`<p>${null}${false}${0}</p>`.markup).toBe('<p>0</p>');
  });
});
