import { Circle, Path, Rect } from 'react-native-svg';

import { theme } from '../constants/theme';

const { navy, orange, card, air } = theme.colors;

const outlined = { fill: card, stroke: navy };
const pipe = { stroke: orange, strokeWidth: 4 };

/** Drawn on a 220 × 128 canvas: white shapes outlined in navy, one solid navy shape and an orange accent. */
export const illustrationDrawings = {
  split: (
    <>
      <Path d="M128 42h25a9 9 0 0 1 9 9v20" {...pipe} />
      <Rect x={28} y={25} width={100} height={34} rx={8} {...outlined} />
      <Path d="M38 50h80" stroke={navy} />
      <Circle cx={116} cy={36} r={2.5} fill={orange} />
      <Path d="M52 70q-2 10-10 16M74 70v18M96 70q2 10 10 16" stroke={air} strokeWidth={3} />
      <Rect x={138} y={69} width={56} height={42} rx={6} fill={navy} />
      <Circle cx={160} cy={90} r={13} stroke={card} strokeWidth={2} />
      <Path d="M160 81v18M151 90h18M181 80v20M186 80v20" stroke={card} strokeWidth={2} />
    </>
  ),
  rooms: (
    <>
      <Rect x={50} y={22} width={112} height={72} rx={4} {...outlined} />
      <Path d="M116 22v26M116 70v24M116 70h20" stroke={navy} />
      <Path d="M116 48a22 22 0 0 1 20 22" stroke={air} />
      <Rect x={66} y={29} width={34} height={11} rx={3} fill={navy} />
      <Path d="M73 48l-3 9M83 48v10M93 48l3 9" stroke={air} />
      <Path d="M50 106h112M50 102v8M162 102v8M175 22v72M171 22h8M171 94h8" stroke={orange} />
    </>
  ),
  electrics: (
    <>
      <Path d="M82 82v12a9 9 0 0 0 9 9h54" {...pipe} />
      <Rect x={38} y={28} width={92} height={54} rx={8} {...outlined} />
      <Path d="M54 43v24M69 43v24M84 43v24M99 43v24M114 43v24" stroke={air} />
      <Path d="M54 43v9M69 43v9M84 43v9M99 58v9M114 43v9" stroke={navy} strokeWidth={7} />
      <Rect x={142} y={56} width={42} height={56} rx={7} fill={navy} />
      <Path d="M166 67l-13 19h9l-2 15 13-20h-9z" fill={card} />
    </>
  ),
  drainage: (
    <>
      <Path d="M124 50l22 3a9 9 0 0 1 8 9v6" {...pipe} />
      <Rect x={32} y={25} width={94} height={34} rx={8} {...outlined} />
      <Path d="M42 50h74" stroke={navy} />
      <Circle cx={114} cy={36} r={2.5} fill={orange} />
      <Path d="M154 76c4 6 7 9 7 13a7 7 0 0 1-14 0c0-4 3-7 7-13z" fill={air} />
      <Rect x={128} y={101} width={52} height={13} rx={4} fill={navy} />
      <Path d="M140 105v5M149 105v5M158 105v5M167 105v5" stroke={card} strokeWidth={2} />
    </>
  ),
  photos: (
    <>
      <Rect x={40} y={22} width={96} height={70} rx={8} {...outlined} />
      <Path d="M52 80V56l20-16 20 16v24zM68 80V66h8v14" stroke={air} />
      <Path d="M123 36l-21 18M102 43v11h11" stroke={orange} strokeWidth={3.5} />
      <Rect x={120} y={68} width={64} height={44} rx={8} fill={navy} />
      <Rect x={140} y={61} width={24} height={14} rx={4} fill={navy} />
      <Circle cx={152} cy={90} r={12} stroke={card} />
      <Circle cx={174} cy={78} r={2.5} fill={orange} />
    </>
  ),
  notes: (
    <>
      <Rect x={66} y={20} width={76} height={92} rx={8} {...outlined} />
      <Rect x={88} y={13} width={32} height={14} rx={4} fill={navy} />
      <Path d="M80 46h48M80 60h48M80 74h30" stroke={air} strokeWidth={3} />
      <Path d="M80 94q6-9 11-2t12-1 14 3" stroke={orange} strokeWidth={3} />
      <Path d="M126 96l3-14 36-36 11 11-36 36z" fill={navy} stroke={navy} />
      <Path d="M158 53l11 11" stroke={card} strokeWidth={2} />
    </>
  ),
  materials: (
    <>
      <Rect x={104} y={56} width={74} height={52} rx={5} {...outlined} />
      <Path d="M133 56v16h16V56" stroke={navy} />
      <Path d="M116 96h20" stroke={air} strokeWidth={3} />
      <Rect x={118} y={24} width={46} height={30} rx={5} fill={navy} />
      <Path d="M135 25v10h12V25" stroke={card} strokeWidth={2} />
      <Circle cx={66} cy={77} r={29} {...pipe} />
      <Circle cx={66} cy={77} r={20} {...pipe} />
      <Path d="M66 106h28" {...pipe} />
    </>
  ),
  prices: (
    <>
      <Rect x={44} y={22} width={100} height={80} rx={8} {...outlined} />
      <Path d="M44 42h100M106 42v60" stroke={navy} />
      <Path d="M56 56h38M56 72h28M56 88h34" stroke={air} strokeWidth={3} />
      <Path d="M118 56h14M118 72h10" stroke={orange} strokeWidth={3} />
      <Circle cx={154} cy={88} r={24} fill={navy} />
      <Path d="M154 99V77M145 86l9-9 9 9" stroke={card} strokeWidth={3} />
    </>
  ),
  documents: (
    <>
      <Path d="M66 16h48l18 18v70a6 6 0 0 1-6 6H66a6 6 0 0 1-6-6V22a6 6 0 0 1 6-6z" {...outlined} />
      <Path d="M114 16v18h18" stroke={navy} />
      <Path d="M73 34h26" {...pipe} />
      <Path d="M73 52h46M73 65h46M73 78h28" stroke={air} strokeWidth={3} />
      <Rect x={116} y={73} width={60} height={41} rx={6} fill={navy} />
      <Path d="M124 82l22 15 22-15" stroke={card} />
    </>
  ),
  search: (
    <>
      <Rect x={42} y={24} width={108} height={34} rx={8} {...outlined} />
      <Rect x={42} y={66} width={108} height={34} rx={8} {...outlined} />
      <Path d="M55 36h50M55 46h30M55 78h42M55 88h26" stroke={air} strokeWidth={3} />
      <Path d="M160 88l18 18" stroke={orange} strokeWidth={8} />
      <Circle cx={142} cy={70} r={24} {...outlined} strokeWidth={6} />
    </>
  ),
  error: (
    <>
      <Path d="M30 66h44M146 66h44" {...pipe} />
      <Rect x={62} y={57} width={14} height={18} rx={3} fill={navy} />
      <Rect x={144} y={57} width={14} height={18} rx={3} fill={navy} />
      <Circle cx={110} cy={66} r={26} {...outlined} />
      <Path d="M110 52v17" stroke={navy} strokeWidth={5} />
      <Circle cx={110} cy={80} r={3.2} fill={orange} />
      <Path d="M110 20v10M86 26l5 8M134 26l-5 8" stroke={air} strokeWidth={3} />
    </>
  ),
};
