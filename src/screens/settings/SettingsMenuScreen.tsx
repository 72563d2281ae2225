import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { LogoMark } from '../../components/LogoMark';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { formatCount, formatPercent } from '../../domain/format';
import type { ScreenProps } from '../../navigation/routes';
import { useCompany } from '../../store/context';
import { BackupRow } from '../backup/BackupRow';
import { PriceListRow } from '../prices/PriceListRow';
import { SubscriptionRow } from '../subscription/SubscriptionRow';

export function SettingsMenuScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const company = useCompany((state) => state.company);
  const tax = `${company.taxName} ${formatPercent(company.taxRateMilliPercent)}`;
  const deposit = `deposit ${formatPercent(company.depositMilliPercent)}`;

  return (
    <ScreenLayout header={<ScreenHeader title="Settings" />}>
      <Section title="Your quotes">
        <RowGroup>
          <ListRow
            icon="business"
            title="Company"
            detail={`${company.name || 'No name yet'}\n${tax}, ${deposit}`}
            onPress={() => navigation.navigate('CompanySettings')}
          />
          <PriceListRow />
          <ListRow
            icon="description"
            title="Quote terms"
            detail={`Valid for ${formatCount(company.validityDays, 'day')}`}
            onPress={() => navigation.navigate('QuoteTerms')}
          />
        </RowGroup>
      </Section>
      <Section title="Plan and data">
        <RowGroup>
          <SubscriptionRow />
          <BackupRow />
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <ListRow icon="gavel" title="Terms of use" onPress={() => navigation.navigate('Terms')} />
          <ListRow icon="privacy-tip" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        </RowGroup>
      </Section>
      <View style={styles.about}>
        <LogoMark />
        <Text variant="caption" align="center">
          Lineset keeps your surveys on this phone.
        </Text>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: theme.spacing.sm, paddingTop: theme.spacing.lg },
});
