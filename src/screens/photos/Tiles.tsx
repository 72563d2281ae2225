import { useNavigation } from '@react-navigation/native';
import { Children, memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import type { Drawing, Photo } from '../../domain/media/types';
import { useVisitId } from '../../store/useVisit';
import { DrawingPicture, PhotoPicture } from './Pictures';

const GAP = theme.spacing.sm;

export function TileGrid({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}): ReactElement {
  const cellStyle = [styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` as const }];
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={cellStyle}>{tile}</View>)}
    </View>
  );
}

interface TileProps {
  accessibilityLabel: string;
  caption?: string;
  isOutlined?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ accessibilityLabel, caption, isOutlined, onPress, children }: TileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <View style={[styles.frame, isOutlined && styles.outlined]}>{children}</View>
      {caption ? (
        <Text variant="caption" color="text" numberOfLines={2}>
          {caption}
        </Text>
      ) : null}
    </Pressable>
  );
}

/** `name` tells the photo from its neighbours for a screen reader: "Lounge photo 2". */
export const PhotoTile = memo(function PhotoTile({ photo, name }: { photo: Photo; name: string }) {
  const navigation = useNavigation();
  const visitId = useVisitId();
  const labels = [name, photo.caption, photo.marks.length > 0 ? 'marked up' : ''];
  return (
    <Tile
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      caption={photo.caption}
      onPress={() => navigation.navigate('PhotoViewer', { visitId, photoId: photo.id })}
    >
      <PhotoPicture photo={photo} path={photo.thumbnailPath} />
    </Tile>
  );
});

export const DrawingTile = memo(function DrawingTile({ drawing }: { drawing: Drawing }) {
  const navigation = useNavigation();
  const visitId = useVisitId();
  return (
    <Tile
      accessibilityLabel={`Drawing, ${drawing.title}`}
      caption={drawing.title}
      onPress={() => navigation.navigate('DrawingViewer', { visitId, drawingId: drawing.id })}
    >
      <View style={[styles.sheet, { aspectRatio: drawing.width / drawing.height }]}>
        <DrawingPicture drawing={drawing} />
      </View>
    </Tile>
  );
});

export function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tile accessibilityLabel={label} isOutlined onPress={onPress}>
      <Icon name={icon} size={26} />
      <Text variant="small" color="navy" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
  tile: { gap: theme.spacing.xs },
  pressed: { opacity: theme.opacity.pressed },
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.tint,
  },
  sheet: { height: '100%' },
  outlined: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: theme.colors.inputBorder,
    backgroundColor: theme.colors.card,
  },
});
