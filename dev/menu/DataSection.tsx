import { useState, type ReactElement } from 'react';

import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import { Text } from '../../src/components/Text';
import type { DevControls } from '../controls';
import { demoDataNames, type DemoDataName } from '../demo/demoDataNames';

const demoDataTitles: Record<DemoDataName, string> = {
  company: 'Load a company',
  prices: 'Load a company and price list',
  visits: 'Load a company, price list and visits',
  long: 'Load long names and large amounts',
};

interface DataSectionProps {
  controls: DevControls;
  onChanged: () => void;
}

export function DataSection({ controls, onChanged }: DataSectionProps): ReactElement {
  const [statusText, setStatusText] = useState<string | null>(null);

  function changeData(task: () => Promise<void>): void {
    setStatusText('Working…');
    task().then(onChanged, (error: unknown) => setStatusText(String(error)));
  }

  return (
    <Section title="Data">
      <RowGroup>
        {demoDataNames.map((name) => (
          <ListRow
            key={name}
            title={demoDataTitles[name]}
            onPress={() => changeData(() => controls.loadDemoData(name))}
          />
        ))}
        <ListRow
          title="Wipe everything"
          detail="Back to a fresh install"
          onPress={() => changeData(() => controls.wipe())}
        />
      </RowGroup>
      {statusText !== null && <Text role="status">{statusText}</Text>}
    </Section>
  );
}
