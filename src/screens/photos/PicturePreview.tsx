import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FittedView } from '../../components/canvas/FittedView';
import { Icon } from '../../components/Icon';
import { theme } from '../../constants/theme';
import type { CanvasSize } from '../../domain/media/types';
import { FullScreenPicture } from './FullScreenPicture';

const MAX_SCREEN_FRACTION = 0.55;

interface PicturePreviewProps {
  size: CanvasSize;
  label: string;
  children: ReactNode;
}

/** A picture at the width of the content, which opens full screen when tapped. */
export function PicturePreview({ size, label, children }: PicturePreviewProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_SCREEN_FRACTION;
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="View full screen"
        onPress={() => setIsFullScreen(true)}
        style={({ pressed }) => [
          styles.preview,
          { aspectRatio: size.width / size.height, maxHeight },
          pressed && styles.pressed,
        ]}
      >
        <FittedView size={size}>{() => children}</FittedView>
        <View style={styles.badge}>
          <Icon name="fullscreen" size={22} color={theme.colors.onDark} />
        </View>
      </Pressable>
      {isFullScreen && (
        <FullScreenPicture size={size} label={label} onClose={() => setIsFullScreen(false)}>
          {children}
        </FullScreenPicture>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    minHeight: 2 * theme.sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.tint,
  },
  pressed: { opacity: theme.opacity.pressed },
  badge: {
    position: 'absolute',
    right: theme.spacing.sm,
    bottom: theme.spacing.sm,
    padding: theme.spacing.xs,
    borderRadius: theme.radii.inner,
    backgroundColor: theme.colors.scrim,
  },
});
