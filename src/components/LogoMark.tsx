import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { theme } from '../constants/theme';

const { navy, orange, onDark } = theme.colors;

/** Two pipes turning a corner, as on the app's icon. */
export function LogoMark({ size = 32 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" fill="none" strokeLinecap="round" aria-hidden>
      <Rect width={32} height={32} rx={8} fill={navy} />
      <Path d="M9.5 8v8.5a6 6 0 0 0 6 6H24" stroke={orange} strokeWidth={3.6} />
      <Path d="M15 8v7.5a1.5 1.5 0 0 0 1.5 1.5H24" stroke={onDark} strokeWidth={2.2} />
    </Svg>
  );
}
