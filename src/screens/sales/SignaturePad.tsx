import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingCanvas } from '../../components/canvas/DrawingCanvas';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { markColors } from '../../domain/media/markStyle';
import type { Mark } from '../../domain/media/types';
import { signatureSize } from '../../domain/sales/signature';
import { useServices } from '../../store/context';

interface SignaturePadProps {
  marks: Mark[];
  onChange: (marks: Mark[]) => void;
  error?: string;
}

export function SignaturePad({ marks, onChange, error }: SignaturePadProps): ReactElement {
  const { createId } = useServices();
  return (
    <View style={styles.field}>
      <View style={[styles.pad, error !== undefined && styles.invalid]}>
        <View style={styles.baseline}>
          <Text variant="caption">Sign here with a finger</Text>
        </View>
        <DrawingCanvas
          size={signatureSize}
          marks={marks}
          tool="pen"
          color={markColors.navy}
          createId={createId}
          accessibilityLabel="Signature"
          onChange={onChange}
        />
      </View>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.xs },
  pad: {
    aspectRatio: signatureSize.width / signatureSize.height,
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    backgroundColor: theme.colors.card,
  },
  invalid: { borderColor: theme.colors.danger },
  baseline: {
    position: 'absolute',
    left: theme.spacing.xl,
    right: theme.spacing.xl,
    bottom: theme.spacing.md,
    paddingTop: theme.spacing.xs,
    borderTopWidth: 1,
    borderTopColor: theme.colors.chipBorder,
  },
});
