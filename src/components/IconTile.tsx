import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone }: { icon: IconName; tone?: Tone }): ReactElement {
  const { text, fill } = tone ? theme.tones[tone] : { text: theme.colors.navy, fill: theme.colors.tint };
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} size={20} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: theme.sizes.iconTile,
    height: theme.sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.inner,
  },
});
