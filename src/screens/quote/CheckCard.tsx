import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LinkTarget } from '../../domain/prices/types';
import { describeMovedEdit } from '../../domain/quote/describeLines';
import {
  confirmLineEdit,
  findLine,
  markNotCharged,
  resetLine,
  restoreLineEdit,
} from '../../domain/quote/lineEdits';
import { remediesByCheck, type Remedy } from '../../domain/quote/remedies';
import type { FailedCheck, QuoteLine, QuoteVariant } from '../../domain/quote/types';
import type { ScreenProps } from '../../navigation/routes';
import { useFeedback } from '../../store/context';
import { useVisitId } from '../../store/useVisit';
import { useOpenSurveyTarget } from '../survey/useOpenSurveyTarget';
import { DecisionCard, type DecisionAction } from './DecisionCard';
import { useEditVariant } from './useVariant';

interface CheckCardProps {
  variant: QuoteVariant;
  check: FailedCheck;
  onTypePrice: (line: QuoteLine) => void;
  onLinkPrice: (target: LinkTarget) => void;
}

/** A failed check with its remedies. */
export function CheckCard({ variant, check, onTypePrice, onLinkPrice }: CheckCardProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'QuoteChecks'>['navigation']>();
  const visitId = useVisitId();
  const editVariant = useEditVariant(variant.id);
  const openSurveyTarget = useOpenSurveyTarget();
  const { showToast } = useFeedback();
  const { code, severity, sourceKey, surveyTarget } = check;
  const line = sourceKey === null ? undefined : findLine(variant, sourceKey);
  const priceTarget = line?.priceTarget;

  function handleNotCharged(unpricedLine: QuoteLine): void {
    editVariant((current) => markNotCharged(current, unpricedLine));
    showToast({
      message: 'Marked as not charged',
      onUndo: () => editVariant((current) => restoreLineEdit(current, unpricedLine)),
    });
  }

  const actions: Record<Remedy, DecisionAction | null | undefined> = {
    link_price: priceTarget && {
      label: 'Link a price',
      icon: 'link',
      onPress: () => onLinkPrice(priceTarget),
    },
    type_price: line && { label: 'Type a price', icon: 'edit', onPress: () => onTypePrice(line) },
    not_charged: line && {
      label: 'Not charged',
      icon: 'money-off',
      onPress: () => handleNotCharged(line),
    },
    swap_unit: line && {
      label: 'Swap the unit',
      icon: 'swap-horiz',
      onPress: () =>
        navigation.navigate('SwapUnit', { visitId, variantId: variant.id, sourceKey: line.sourceKey }),
    },
    edit_route: surveyTarget && {
      label: 'Edit the route',
      icon: 'route',
      onPress: () => openSurveyTarget(surveyTarget),
    },
    edit_survey: surveyTarget && {
      label: 'Edit the survey',
      icon: 'straighten',
      onPress: () => openSurveyTarget(surveyTarget),
    },
    open_materials: {
      label: 'Open Materials',
      icon: 'inventory',
      onPress: () => navigation.popTo('Visit', { visitId, screen: 'Materials' }),
    },
    keep_edit: line && {
      label: 'Keep my change',
      icon: 'check',
      onPress: () => editVariant((current) => confirmLineEdit(current, line)),
    },
    reset_edit: line && {
      label: 'Use calculated',
      icon: 'restart-alt',
      onPress: () => editVariant((current) => resetLine(current, line.sourceKey)),
    },
  };

  const message =
    code === 'edit_needs_review' && line
      ? `${line.description}. ${describeMovedEdit(variant, line)}`
      : check.message;
  return (
    <DecisionCard
      severity={severity}
      message={message}
      actions={remediesByCheck[code].flatMap((remedy) => actions[remedy] ?? [])}
    />
  );
}
