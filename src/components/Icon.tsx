import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { theme } from '../constants/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = theme.colors.navy }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}

/** Until the font has loaded, icons are blank. A failed load counts as ended, so that the app still opens. */
export function useHasIconFontLoadEnded(): boolean {
  const [isLoaded, error] = useFonts(MaterialIcons.font);
  return isLoaded || error !== null;
}
