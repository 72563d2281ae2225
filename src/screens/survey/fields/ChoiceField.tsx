import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from '../../../components/ChipGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useIsReadOnly } from '../../../store/context';

/** A segmented control under a visible label, aligned with a text field beside it. */
export function ChoiceField<Value extends string>(
  props: Omit<ChoiceProps<Value>, 'isDisabled'>,
): ReactElement {
  const isReadOnly = useIsReadOnly();
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <SegmentedControl {...props} isDisabled={isReadOnly} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
