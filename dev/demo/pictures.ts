/** Illustrations that stand in for site photos in the demo data and the screenshots. */

export const pictureSize = { width: 1600, height: 1200 };

function wrapSvg(content: string): string {
  const { width, height } = pictureSize;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    ${content}
    <radialGradient id="vignette" r="0.8"><stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.32"/></radialGradient>
    <rect width="${width}" height="${height}" fill="url(#vignette)"/>
  </svg>`;
}

function repeatElement(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}

/** A repeatable value from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function drawFoliage(x: number, y: number, radius: number): string {
  const greens = ['#3E6B3A', '#4F8146', '#679A55', '#2F5530'];
  return repeatElement(140, (index) => {
    const angle = getNoise(index + x) * 360;
    const distance = Math.sqrt(getNoise(index + y)) * radius;
    return `<ellipse cx="${distance}" rx="${radius / 5}" ry="${radius / 11}" fill="${greens[index % greens.length]}" transform="translate(${x} ${y}) rotate(${angle})"/>`;
  });
}

function drawWindow(x: number, y: number, width: number, height: number, glassColor: string): string {
  return `<g transform="translate(${x} ${y})">
    <rect x="-6" y="-4" width="${width + 22}" height="${height + 22}" opacity="0.18"/>
    <rect width="${width}" height="${height}" fill="${glassColor}"/>
    <path d="M0 ${height * 0.7}L${width * 0.6} 0h${width * 0.2}L0 ${height}z" fill="#FFF" opacity="0.25"/>
    <path d="M0 0H${width}V${height}H0zM${width / 2} 0V${height}M0 ${height * 0.3}H${width}" fill="none" stroke="#FAFAF7" stroke-width="22"/>
    <rect x="-30" y="${height + 8}" width="${width + 60}" height="24" fill="#ECE9E2"/>
  </g>`;
}

/** A living room with a free wall above the sofa. */
export function drawRoomSvg(wallColor = '#DCD6C8', sofaColor = '#55697C'): string {
  const floorboards = repeatElement(22, (index) => {
    const x = index * 90 - 200;
    const getFrontX = (backX: number): number => (backX - 800) * 1.7 + 800;
    return `<path d="M${x} 900h90L${getFrontX(x + 90)} 1200H${getFrontX(x)}z" fill="#A9794B" stroke="#7C5533" stroke-width="2" fill-opacity="${0.55 + getNoise(index) * 0.45}"/>`;
  });
  return wrapSvg(`
    <linearGradient id="daylight"><stop stop-color="#FFF" stop-opacity="0.45"/><stop offset="1" stop-opacity="0.1"/></linearGradient>
    <rect width="1600" height="1200" fill="#C79C6C"/>${floorboards}
    <rect width="1600" height="900" fill="${wallColor}"/><rect width="1600" height="900" fill="url(#daylight)"/>
    <path d="M1440 110L1600 40V1010L1440 900z" opacity="0.12"/><path d="M1440 890L1600 990v22L1440 904z" fill="#E4E1D9"/>
    <path d="M0 0H1600V40L1440 110H0z" fill="#F4F2ED"/><path d="M0 110H1440L1600 40" fill="none" stroke="#FFF" stroke-width="16"/>
    <rect y="862" width="1440" height="42" fill="#F4F2ED"/>
    ${drawWindow(130, 250, 380, 400, '#C4DFF0')}
    ${repeatElement(12, (index) => `<rect x="${(index < 6 ? 30 : 380) + index * 18}" y="205" width="20" height="640" rx="8" fill="${index % 2 ? '#B9A88C' : '#CBBBA0'}"/>`)}
    <rect x="10" y="194" width="610" height="10" rx="5" fill="#3B3B3B"/>
    ${repeatElement(14, (index) => `<rect x="${170 + index * 22}" y="720" width="19" height="120" rx="7" fill="#FBFBF9" stroke="#CFCDC6"/>`)}
    <rect x="900" y="420" width="240" height="160" fill="#F7F4EC" stroke="#2E2A26" stroke-width="9"/>
    <path d="M925 555l60-75 45 45 35-30 50 60z" fill="#7C9A8B"/><circle cx="1080" cy="462" r="16" fill="#D9A05B"/>
    <ellipse cx="960" cy="1085" rx="520" ry="85" fill="#D9D3C7"/><ellipse cx="1020" cy="990" rx="370" ry="26" opacity="0.25"/>
    <path d="M730 950v44M1310 950v44" stroke="#3A2B1E" stroke-width="18"/>
    <g fill="${sofaColor}" stroke="#000" stroke-opacity="0.22" stroke-width="3">
      <rect x="700" y="830" width="640" height="130" rx="20"/>
      <rect x="735" y="660" width="285" height="190" rx="34"/><rect x="1020" y="660" width="285" height="190" rx="34"/>
      <rect x="745" y="825" width="275" height="76" rx="24"/><rect x="1020" y="825" width="275" height="76" rx="24"/>
      <rect x="670" y="760" width="88" height="200" rx="34"/><rect x="1282" y="760" width="88" height="200" rx="34"/>
    </g>
    <rect x="775" y="710" width="125" height="120" rx="22" fill="#D9A441" transform="rotate(-9 835 770)"/>
    <rect x="1145" y="712" width="125" height="118" rx="22" fill="#E9E3D6" transform="rotate(8 1205 770)"/>
    <path d="M1425 900h110l-16 130h-78z" fill="#B4643F"/>${drawFoliage(1480, 800, 105)}`);
}

/** The back of a brick house, with free wall between the window and the downpipe. */
export function drawOutsideWallSvg(): string {
  const brickColors = ['#A9573B', '#B5654A', '#9B4D35', '#BC7052', '#8F4A38'];
  const bricks = repeatElement(18 * 29, (index) => {
    const row = Math.floor(index / 18);
    const x = (index % 18) * 98 - (row % 2) * 49;
    return `<rect x="${x}" y="${row * 34}" width="92" height="28" rx="2" fill="${brickColors[Math.floor(getNoise(index) * brickColors.length)]}"/>`;
  });
  return wrapSvg(`
    <rect width="1600" height="1200" fill="#CDBFAC"/>${bricks}
    ${drawWindow(190, 170, 460, 380, '#5E7687')}
    <rect x="1352" width="44" height="985" opacity="0.25"/><rect x="1330" width="44" height="985" fill="#26282B"/>
    ${repeatElement(3, (index) => `<rect x="1318" y="${140 + index * 340}" width="68" height="22" rx="4" fill="#17181A"/>`)}
    <rect x="1470" y="520" width="110" height="160" rx="6" fill="#E8E6DF" stroke="#B9B6AC" stroke-width="5"/>
    <rect y="980" width="1600" height="220" fill="#B8B4AA"/><rect y="980" width="1600" height="18" opacity="0.2"/>
    ${repeatElement(9, (index) => `<path d="M${index * 220 - 80} 980L${index * 300 - 400} 1200" stroke="#8D897F" stroke-width="4"/>`)}
    <path d="M0 1075H1600" stroke="#8D897F" stroke-width="4"/>
    <path d="M1295 995h115l14 40h-135z" fill="#3A3C3F"/>
    ${drawFoliage(130, 880, 190)}${drawFoliage(380, 930, 120)}`);
}
