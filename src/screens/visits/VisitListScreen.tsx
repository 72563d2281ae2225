import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LoadingView } from '../../components/LoadingView';
import { LogoMark } from '../../components/LogoMark';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { theme } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { useIsReadOnly } from '../../store/context';
import { TrialPill } from '../subscription/TrialPill';
import { useAccessMonitor } from '../subscription/useAccessMonitor';
import { SetupSteps } from './SetupSteps';
import { useVisitList } from './useVisitList';
import { VisitList } from './VisitList';

export function VisitListScreen({ navigation }: ScreenProps<'VisitList'>): ReactElement {
  const list = useVisitList();
  const isReadOnly = useIsReadOnly();
  useAccessMonitor();

  const header = (
    <ScreenHeader
      title="Visits"
      leading={
        <View style={styles.logo}>
          <LogoMark />
        </View>
      }
    >
      <TrialPill />
      <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </ScreenHeader>
  );
  const newVisitButton = (
    <Button
      variant="action"
      icon={isReadOnly ? 'lock' : 'add'}
      label="New visit"
      onPress={() => navigation.navigate(isReadOnly ? 'Paywall' : 'VisitEditor')}
    />
  );

  if (list.errorMessage !== null) {
    return (
      <ScreenLayout header={header}>
        <MessageView illustration="error" title="Your visits did not load" message={list.errorMessage}>
          <Button label="Try again" onPress={() => void list.reloadVisits()} />
        </MessageView>
      </ScreenLayout>
    );
  }
  if (list.totals === null) {
    return (
      <ScreenLayout header={header}>
        <LoadingView label="Loading your visits" />
      </ScreenLayout>
    );
  }
  if (!list.hasVisits) {
    return (
      <ScreenLayout header={header}>
        <View style={styles.empty}>
          <MessageView
            illustration="split"
            title="No visits yet"
            message="Survey the rooms, and leave the customer with a priced quote."
          >
            {newVisitButton}
          </MessageView>
          <SetupSteps />
        </View>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header} footer={newVisitButton} isScrollable={false}>
      <VisitList list={list} totals={list.totals} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  logo: { paddingLeft: theme.spacing.md, paddingRight: theme.spacing.sm },
  empty: { flexGrow: 0.4, justifyContent: 'center' },
});
