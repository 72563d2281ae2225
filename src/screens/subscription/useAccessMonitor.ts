import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices, useStores } from '../../store/context';

/**
 * For the first screen, which is always mounted. It refreshes the subscription on each return to the
 * app, and opens the paywall if access ends while that screen is showing.
 */
export function useAccessMonitor(): void {
  const navigation = useNavigation();
  const { device } = useServices();
  const { subscription } = useStores();

  useEffect(
    () =>
      device.onForegroundChange((isForeground) => {
        if (isForeground) void subscription.getState().refresh();
      }),
    [device, subscription],
  );

  useEffect(
    () =>
      subscription.subscribe((state, previous) => {
        if (state.isReadOnly && !previous.isReadOnly && navigation.isFocused())
          navigation.navigate('Paywall');
      }),
    [navigation, subscription],
  );
}
