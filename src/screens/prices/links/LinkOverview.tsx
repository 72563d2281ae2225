import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Section } from '../../../components/Section';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { useTask } from '../../../components/useTask';
import { formatCount } from '../../../domain/format';
import {
  countCoverage,
  groupByPriceStatus,
  type MaterialCoverage,
  type PriceCoverage,
} from '../../../domain/prices/coverage';
import { formatTarget } from '../../../domain/prices/labels';
import { addMaterialLinks, getTargetKey } from '../../../domain/prices/links';
import type { LinkSuggestion, LinkSuggestions } from '../../../domain/prices/suggestLinks';
import type { LinkTarget } from '../../../domain/prices/types';
import { useIsReadOnly } from '../../../store/context';
import { usePrices } from '../usePrices';
import { LabourRow } from './LabourRow';
import { MaterialRow } from './MaterialRow';
import { SuggestionRow } from './SuggestionRow';

interface LinkOverviewProps {
  coverage: PriceCoverage;
  suggestions: LinkSuggestions;
  onEdit: (target: LinkTarget) => void;
}

export function LinkOverview({ coverage, suggestions, onEdit }: LinkOverviewProps): ReactElement {
  const navigation = useNavigation();
  const updateLinks = usePrices((state) => state.updateLinks);
  const links = usePrices((state) => state.links);
  const isReadOnly = useIsReadOnly();
  const { isRunning, errorMessage, runTask } = useTask();
  const { suggested, unpriced, priced } = groupByPriceStatus(coverage, links, suggestions);
  const { coveredCount, requiredCount } = countCoverage(coverage);

  const handleConfirm = (confirmed: LinkSuggestion[]): void =>
    runTask(() =>
      updateLinks((current) =>
        addMaterialLinks(
          current,
          confirmed.map(({ link }) => link),
        ),
      ),
    );

  const renderMaterials = (title: string, materials: MaterialCoverage[]): ReactElement | false =>
    materials.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {materials.map((material) => (
            <MaterialRow
              key={getTargetKey(material.target)}
              coverage={material}
              onPress={() => onEdit(material.target)}
            />
          ))}
        </RowGroup>
      </Section>
    );

  const footer = (
    <>
      {errorMessage && <Banner tone="red" title="The links weren’t saved" message={errorMessage} />}
      {suggested.length > 0 && !isReadOnly ? (
        <Button
          variant="action"
          label={`Confirm ${formatCount(suggested.length, 'suggestion')}`}
          isBusy={isRunning}
          onPress={() => handleConfirm(suggested)}
        />
      ) : (
        <Button label="Done" onPress={() => navigation.goBack()} />
      )}
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Link materials" subtitle="Kept when you import a new list" />}
      footer={footer}
    >
      <SummaryCard label="Ready to quote" value={`${coveredCount} of ${requiredCount}`}>
        <ProgressBar
          label="Materials and labour with a price"
          fraction={coveredCount / requiredCount}
          trackColor="dividerOnDark"
        />
        <Text variant="caption" color="secondaryOnDark">
          {coveredCount === requiredCount
            ? 'Every material and unit type has a price.'
            : 'You need only the ones that your jobs use.'}
        </Text>
      </SummaryCard>
      {suggested.length > 0 && (
        <Section title="Suggested from your list">
          <RowGroup>
            {suggested.map((suggestion) => (
              <SuggestionRow
                key={getTargetKey(suggestion.link)}
                suggestion={suggestion}
                onPress={() => onEdit(suggestion.link)}
                action={
                  <IconButton
                    icon="add-link"
                    color="action"
                    label={`Confirm ${formatTarget(suggestion.link)}`}
                    isDisabled={isReadOnly}
                    onPress={() => handleConfirm([suggestion])}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {renderMaterials('Still to price', unpriced)}
      {coverage.labour.length > 0 && (
        <Section title="Labour per unit">
          <RowGroup>
            {coverage.labour.map((labour) => (
              <LabourRow
                key={labour.unitType}
                coverage={labour}
                onPress={() => onEdit({ unitType: labour.unitType })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {renderMaterials('Priced', priced)}
    </ScreenLayout>
  );
}
