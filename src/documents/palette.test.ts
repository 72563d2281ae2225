import { createPalette } from './palette';

describe('createPalette', () => {
  it('uses a dark colour as it is, with white text on it', () => {
    expect(createPalette('#0B1E3F')).toMatchObject({ accentText: '#0b1e3f', textOnFill: '#ffffff' });
  });

  it('puts black text on a pale colour', () => {
    expect(createPalette('#FFE98A')).toMatchObject({ fill: '#ffe98a', textOnFill: '#000000' });
  });

  it('darkens white to a grey that meets WCAG AA on white', () => {
    // #767676 is the lightest grey with a contrast ratio of 4.5 on white.
    expect(parseInt(createPalette('#FFFFFF').accentText.slice(1, 3), 16)).toBeLessThanOrEqual(0x76);
  });

  it.each(['', 'red', '#-1-1-1', '#fff}</style>'])('gives only hexadecimal colours for %j', (color) => {
    for (const value of Object.values(createPalette(color))) expect(value).toMatch(/^#[0-9a-f]{6}$/);
  });
});
