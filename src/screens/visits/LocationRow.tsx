import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useTask } from '../../components/useTask';
import { theme } from '../../constants/theme';
import { describeAccuracy, formatCoordinates } from '../../domain/visit/siteLocation';
import type { SiteLocation } from '../../domain/visit/types';
import type { LocationOutcome } from '../../services/device';
import { useIsReadOnly, useServices } from '../../store/context';

type FailureKind = Exclude<LocationOutcome['kind'], 'found'>;

const failureTitles: Record<FailureKind, string> = {
  denied: 'Lineset is not allowed to use your location',
  switched_off: 'Location is switched off on this phone',
  timed_out: 'No location was found in time',
};

interface LocationRowProps {
  value: SiteLocation | null;
  onChange: (value: SiteLocation | null) => void;
}

export function LocationRow({ value, onChange }: LocationRowProps): ReactElement {
  const { locator, device } = useServices();
  const isReadOnly = useIsReadOnly();
  const { isRunning, errorMessage, runTask } = useTask();
  const [failureKind, setFailureKind] = useState<FailureKind | null>(null);

  async function pinLocation(): Promise<void> {
    setFailureKind(null);
    const outcome = await locator.getLocation();
    if (outcome.kind === 'found') onChange(outcome.location);
    else setFailureKind(outcome.kind);
  }

  const failureTitle = failureKind === null ? errorMessage : failureTitles[failureKind];
  const pinDetail = value
    ? `${formatCoordinates(value)}\n${describeAccuracy(value)}`
    : 'Adds a map to the visit report';
  const removeButton = value && !isReadOnly && !isRunning && (
    <IconButton icon="close" label="Remove pin" color="secondaryText" onPress={() => onChange(null)} />
  );

  return (
    <>
      <ListRow
        icon={value ? 'place' : 'my-location'}
        iconTone={value ? 'green' : undefined}
        title={value ? 'Location pinned' : 'Pin location'}
        detail={isRunning ? 'Finding your location…' : pinDetail}
        accessory={isRunning ? <ActivityIndicator color={theme.colors.orange} aria-hidden /> : undefined}
        action={removeButton}
        onPress={isReadOnly ? undefined : () => runTask(pinLocation)}
      />
      {failureTitle !== null && (
        <View style={styles.failure} aria-live="polite">
          <Banner
            tone="amber"
            icon="location-off"
            title={failureTitle}
            message={value ? 'The earlier pin is kept.' : 'The site address is used instead.'}
            actionLabel="Settings"
            onPress={failureKind === 'denied' ? () => runTask(() => device.openSystemSettings()) : undefined}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.md },
});
