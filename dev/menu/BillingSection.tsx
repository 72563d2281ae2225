import { useState, type ReactElement } from 'react';

import { Section } from '../../src/components/Section';
import { Text } from '../../src/components/Text';
import {
  fakeAccountStates,
  fakeConnections,
  fakePurchaseOutcomes,
  type FakeBilling,
  type FakeBillingSettings,
} from '../standIns/fakeBilling';
import { SettingChips } from './SettingChips';

export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement {
  const [settings, setSettings] = useState(billing.getSettings());

  function configure(changes: Partial<FakeBillingSettings>): void {
    billing.configure(changes);
    setSettings(billing.getSettings());
  }

  return (
    <Section title="App store" spacing="fields">
      <Text variant="caption">The app asks the store when it starts and when the paywall opens.</Text>
      <SettingChips
        label="Account"
        values={fakeAccountStates}
        value={settings.account}
        onChange={(account) => configure({ account })}
      />
      <SettingChips
        label="Connection"
        values={fakeConnections}
        value={settings.connection}
        onChange={(connection) => configure({ connection })}
      />
      <SettingChips
        label="Next purchase"
        values={fakePurchaseOutcomes}
        value={settings.purchaseOutcome}
        onChange={(purchaseOutcome) => configure({ purchaseOutcome })}
      />
    </Section>
  );
}
