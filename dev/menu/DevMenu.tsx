import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../src/components/Button';
import { Text } from '../../src/components/Text';
import { theme } from '../../src/constants/theme';
import type { DevControls } from '../controls';
import type { DevEnvironment } from '../environment';
import { BillingSection } from './BillingSection';
import { DataSection } from './DataSection';
import { OutboxSection } from './OutboxSection';
import { StandInSection } from './StandInSection';

interface DevMenuProps {
  environment: DevEnvironment;
  controls: DevControls;
}

/** Opens from a handle that fits in the app's right gutter, where it covers no control. */
export function DevMenu({ environment, controls }: DevMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = (): void => setIsOpen(false);

  function handleRestart(): void {
    controls.startApp();
    handleClose();
  }

  if (!isOpen) {
    return (
      <Pressable role="button" aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Text color="onDark" allowFontScaling={false} style={styles.handleLabel}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
    );
  }

  return (
    <Modal onRequestClose={handleClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="pageTitle" role="heading">
              Dev menu
            </Text>
            <DataSection controls={controls} onChanged={handleRestart} />
            {environment.hasStandIns && <OutboxSection outbox={environment.outbox} />}
            <BillingSection billing={environment.billing} />
            {environment.hasStandIns && (
              <StandInSection settings={environment.settings} controls={controls} />
            )}
          </ScrollView>
          <View style={styles.footer}>
            <Button label="Restart app" variant="outlined" onPress={handleRestart} style={styles.button} />
            <Button label="Close" onPress={handleClose} style={styles.button} />
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '55%',
    right: 0,
    width: 15,
    paddingVertical: 10,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: theme.colors.secondaryText,
  },
  handleLabel: { fontSize: 12, lineHeight: 13, fontWeight: '700', textAlign: 'center' },
  page: { flex: 1, backgroundColor: theme.colors.page },
  content: { gap: 24, padding: 16 },
  footer: { flexDirection: 'row', gap: 12, padding: 16, backgroundColor: theme.colors.card },
  button: { flex: 1 },
});
