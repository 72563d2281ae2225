import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import { SwitchRow } from '../../src/components/SwitchRow';
import { formatCount } from '../../src/domain/format';
import type { DevControls } from '../controls';
import { appFaults, type SettingsStore } from '../standIns/settings';
import { SettingChips } from './SettingChips';

const SLOW_DELAY_MS = 1000;
const clockStepsDays = [1, 31, -31];

const switches = [
  { key: 'hasMailApp', title: 'Mail app installed' },
  { key: 'isMapAvailable', title: 'Map available' },
  { key: 'isPrinterFailing', title: 'Printing fails' },
  { key: 'isDiskFull', title: 'Disk full' },
] as const;

interface StandInSectionProps {
  settings: SettingsStore;
  controls: DevControls;
}

export function StandInSection({ settings, controls }: StandInSectionProps): ReactElement {
  const state = useStore(settings);
  return (
    <>
      <Section title="Phone" spacing="fields">
        <SettingChips
          label="Camera permission"
          values={['granted', 'undetermined', 'denied', 'blocked']}
          value={state.cameraPermission}
          onChange={(cameraPermission) => controls.configure({ cameraPermission })}
        />
        <SettingChips
          label="Answer to the camera prompt"
          values={['granted', 'denied', 'blocked']}
          value={state.cameraPromptAnswer}
          onChange={(cameraPromptAnswer) => controls.configure({ cameraPromptAnswer })}
        />
        <SettingChips
          label="Location"
          values={['found', 'denied', 'switched_off', 'timed_out']}
          value={state.locationOutcome}
          onChange={(locationOutcome) => controls.configure({ locationOutcome })}
        />
        <SettingChips
          label="Mail composer result"
          values={['sent', 'cancelled', 'unknown']}
          value={state.mailOutcome}
          onChange={(mailOutcome) => controls.configure({ mailOutcome })}
        />
        <SettingChips
          label="Fault"
          values={appFaults}
          value={state.appFault}
          onChange={(appFault) => controls.configure({ appFault })}
        />
        <RowGroup>
          {switches.map(({ key, title }) => (
            <SwitchRow
              key={key}
              title={title}
              value={state[key]}
              onChange={(value) => controls.configure({ [key]: value })}
            />
          ))}
          <SwitchRow
            title="Slow loading"
            value={state.delayMs > 0}
            onChange={(isSlow) => controls.configure({ delayMs: isSlow ? SLOW_DELAY_MS : 0 })}
          />
        </RowGroup>
      </Section>
      <Section title="Clock" value={`Offset in days: ${state.clockOffsetMs / millisecondsInDay}`}>
        <RowGroup>
          {clockStepsDays.map((dayCount) => (
            <ListRow
              key={dayCount}
              title={`Move ${dayCount > 0 ? 'forward' : 'back'} ${formatCount(Math.abs(dayCount), 'day')}`}
              onPress={() => controls.advanceDays(dayCount)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
