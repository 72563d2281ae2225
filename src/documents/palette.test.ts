import { createPalette, neutralColors } from './palette';

describe('createPalette', () => {
  it('uses a dark colour as it is, with white text on it', () => {
    expect(createPalette('#0B1E3F')).toMatchObject({ accentText: '#0b1e3f', textOnFill: '#ffffff' });
  });

  it('puts black text on a pale colour', () => {
    expect(createPalette('#FFE98A')).toMatchObject({ fill: '#ffe98a', textOnFill: '#000000' });
  });

  it('darkens a bright colour for headings', () => {
    expect(createPalette('#FF6B00').accentText).toBe('#b34b00');
  });

  it('uses the text colour for headings when the colour is pale', () => {
    expect(createPalette('#FFE98A').accentText).toBe(neutralColors.ink);
  });

  it.each(['', 'red', '#-1-1-1', '#fff}</style>'])('gives only hexadecimal colours for %j', (color) => {
    for (const value of Object.values(createPalette(color))) expect(value).toMatch(/^#[0-9a-f]{6}$/);
  });
});
