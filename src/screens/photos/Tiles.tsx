import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import type { Drawing, Photo } from '../../domain/media/types';
import { useVisitId } from '../../store/useVisit';
import { DrawingPicture, PhotoPicture } from './Pictures';

const GAP = theme.spacing.sm;

/** Three square tiles to a row. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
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
      <View style={[styles.square, isOutlined && styles.outlined]}>{children}</View>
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
      <DrawingPicture drawing={drawing} />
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
      <Text variant="small" color="navy" align="center">
        {label}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  tile: { width: '33.33%', padding: GAP / 2, gap: theme.spacing.xs },
  pressed: { opacity: theme.opacity.pressed },
  square: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.tint,
  },
  outlined: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: theme.colors.inputBorder,
    backgroundColor: theme.colors.card,
  },
});
