import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { theme } from '../constants/theme';

export type IllustrationName =
  | 'split'
  | 'rooms'
  | 'electrics'
  | 'drainage'
  | 'photos'
  | 'notes'
  | 'materials'
  | 'prices'
  | 'documents'
  | 'search'
  | 'error';

const { navy, orange, card, air, tint } = theme.colors;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  return (
    <Svg
      width={220}
      height={128}
      viewBox="0 0 220 128"
      fill="none"
      strokeLinecap="round"
      aria-hidden
      testID={name}
    >
      <Ellipse cx={110} cy={64} rx={105} ry={61} fill={tint} />
      <Path d="M128 42h25a9 9 0 0 1 9 9v20" stroke={orange} strokeWidth={4} />
      <Rect x={28} y={25} width={100} height={34} rx={8} fill={card} stroke={navy} strokeWidth={2.5} />
      <Path d="M38 50h80" stroke={navy} strokeWidth={2.5} />
      <Circle cx={116} cy={36} r={2.5} fill={orange} />
      <Path d="M52 70q-2 10-10 16M74 70v18M96 70q2 10 10 16" stroke={air} strokeWidth={3} />
      <Rect x={138} y={69} width={56} height={42} rx={6} fill={navy} />
      <Circle cx={160} cy={90} r={13} stroke={card} strokeWidth={2} />
      <Path d="M160 81v18M151 90h18M181 80v20M186 80v20" stroke={card} strokeWidth={2} />
    </Svg>
  );
}
