import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FittedView } from '../../components/canvas/FittedView';
import { IconButton } from '../../components/IconButton';
import { theme } from '../../constants/theme';
import { fitSize } from '../../domain/media/geometry';
import type { CanvasSize } from '../../domain/media/types';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

interface FullScreenPictureProps {
  size: CanvasSize;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. A pinch or a double tap zooms, and a drag pans. */
export function FullScreenPicture({ size, label, onClose, children }: FullScreenPictureProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width: frameWidth, height: frameHeight } = useWindowDimensions();
  const { width, height } = fitSize(size, { width: frameWidth, height: frameHeight });
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the picture's edges from moving inside the screen's. */
  const clampOffset = (offset: number, length: number, frameLength: number): number => {
    'worklet';
    const limit = Math.max(0, length * zoom.get() - frameLength) / 2;
    return clamp(offset, -limit, limit);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM))),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, frameWidth));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, frameHeight));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM))),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, frameWidth) },
      { translateY: clampOffset(offsetY.get(), height, frameHeight) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.screen}>
        <GestureDetector gesture={gesture}>
          <View style={styles.fill} accessible role="img" aria-label={label}>
            <Animated.View style={[styles.fill, zoomStyle]}>
              <FittedView size={size}>{() => children}</FittedView>
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.close, { top: insets.top + theme.spacing.sm }]}>
          <IconButton icon="close" label="Close" color="onDark" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.navy },
  fill: { flex: 1 },
  close: {
    position: 'absolute',
    left: theme.spacing.sm,
    borderRadius: theme.radii.round,
    backgroundColor: theme.colors.scrim,
  },
});
