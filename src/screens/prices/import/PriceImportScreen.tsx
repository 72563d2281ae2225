import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '../../../domain/format';
import type { ImportReview } from '../../../domain/prices/import/review';
import type { ScreenProps } from '../../../navigation/routes';
import { useFeedback } from '../../../store/context';
import { usePrices } from '../usePrices';
import { MappingStep } from './MappingStep';
import { NumberFormatStep } from './NumberFormatStep';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';

export function PriceImportScreen({ navigation }: ScreenProps<'PriceImport'>): ReactElement {
  const [priceImport] = useState(usePrices((state) => state.createImport));
  const state = useStore(priceImport);
  const { step, progress, cancelWork } = state;
  const { showToast } = useFeedback();

  useEffect(() => cancelWork, [cancelWork]);

  async function handleConfirm({ list, needsLinks }: ImportReview): Promise<void> {
    if (!(await state.confirmImport())) return;
    showToast({ message: `${formatCount(list.items.length, 'item')} imported` });
    if (!navigation.isFocused()) return;
    if (needsLinks) navigation.replace('LinkMaterials');
    else navigation.goBack();
  }

  if (progress) return <ProgressStep {...progress} onCancel={cancelWork} />;
  switch (step.kind) {
    case 'start':
      return <StartStep state={state} />;
    case 'refused':
      return <StartStep state={state} refusal={step} />;
    case 'mapping':
      return <MappingStep state={state} source={step.source} />;
    case 'number_format':
      return <NumberFormatStep state={state} {...step} />;
    case 'review':
      return <ReviewStep state={state} {...step} onConfirm={() => void handleConfirm(step.review)} />;
  }
}
