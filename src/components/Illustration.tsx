import type { ReactElement } from 'react';
import Svg, { Ellipse, G } from 'react-native-svg';

import { theme } from '../constants/theme';
import { illustrationDrawings } from './illustrationDrawings';

export type IllustrationName = keyof typeof illustrationDrawings;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  return (
    <Svg width={220} height={128} viewBox="0 0 220 128" aria-hidden>
      <Ellipse cx={110} cy={64} rx={105} ry={61} fill={theme.colors.tint} />
      <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        {illustrationDrawings[name]}
      </G>
    </Svg>
  );
}
