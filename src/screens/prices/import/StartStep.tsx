import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { MessageView } from '../../../components/MessageView';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useTask } from '../../../components/useTask';
import { useIsReadOnly } from '../../../store/context';
import type { PriceImportState } from '../../../store/priceImport';
import { usePrices } from '../usePrices';
import { StepLayout } from './StepLayout';

interface StartStepProps {
  state: PriceImportState;
  /** Why the previous file was refused. */
  refusal?: { title: string; remedy: string };
}

export function StartStep({ state, refusal }: StartStepProps): ReactElement {
  const hasList = usePrices(({ summary }) => summary !== null);
  const shareStarterList = usePrices((prices) => prices.shareStarterList);
  const isReadOnly = useIsReadOnly();
  const share = useTask();

  const chooseButton = (
    <Button
      variant="action"
      icon="upload-file"
      label={refusal ? 'Choose another file' : 'Choose a CSV file'}
      isDisabled={isReadOnly}
      onPress={() => void state.pickFile()}
    />
  );

  return (
    <StepLayout
      title="Import prices"
      errorMessage={state.errorMessage ?? share.errorMessage}
      buttons={chooseButton}
    >
      {refusal ? (
        <MessageView illustration="error" title={refusal.title} message={refusal.remedy} />
      ) : (
        <MessageView
          illustration="prices"
          title="Use the list you have"
          message="Your own spreadsheet or a supplier’s, saved as CSV. You check it before anything changes."
        />
      )}
      <Section title="No file to hand?">
        <RowGroup>
          <ListRow
            icon="ios-share"
            title="Share the starter file"
            detail="Fill in your prices in any spreadsheet"
            onPress={() => share.runTask(shareStarterList)}
          />
          {!hasList && !isReadOnly && (
            <ListRow
              icon="science"
              title="Try with example prices"
              detail="Invented figures, not for real quotes"
              onPress={() => void state.openStarterList()}
            />
          )}
        </RowGroup>
      </Section>
    </StepLayout>
  );
}
