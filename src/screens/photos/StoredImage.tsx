import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { useServices } from '../../store/context';

interface StoredImageProps {
  path: string;
  onLoad?: () => void;
}

/** Fills its parent with a stored image, or with a placeholder if the file is missing. The parent has the label. */
export function StoredImage({ path, onLoad }: StoredImageProps): ReactElement {
  const { files } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (failedPath === path) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon name="broken-image" size={28} color={theme.colors.secondaryText} />
        <Text variant="small" align="center">
          Photo missing
        </Text>
      </View>
    );
  }
  return (
    <Image
      testID="stored-image"
      source={{ uri: files.getUri(path) }}
      accessibilityLabel=""
      contentFit="cover"
      // The disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
      onError={() => setFailedPath(path)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    backgroundColor: theme.colors.tint,
  },
});
