import { type ReactElement, useMemo } from 'react';

import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { listUnknownCategories, listUnknownUnitTypes } from '../../../domain/prices/import/columnSamples';
import { assignTerm, type ColumnMapping } from '../../../domain/prices/import/mapping';
import type { ImportSource } from '../../../store/priceImport';
import { type Choice, ChoiceRow } from './ChoiceRow';
import { categoryChoices, unitTypeChoices } from './mappingChoices';

interface TermSectionProps<Value> {
  title: string;
  question: string;
  texts: string[];
  choices: Choice<Value>[];
  terms: [string, Value][];
  onChange: (terms: [string, Value][]) => void;
}

function TermSection<Value>({
  title,
  question,
  texts,
  choices,
  terms,
  onChange,
}: TermSectionProps<Value>): ReactElement | null {
  if (texts.length === 0) return null;
  const valuesByText = new Map(terms);
  return (
    <Section title={title}>
      <RowGroup>
        {texts.map((text) => (
          <ChoiceRow
            key={text}
            title={`“${text}”`}
            question={question}
            choices={choices}
            value={valuesByText.get(text)}
            placeholder="Left out until you say what it is"
            onChange={(value) => onChange(assignTerm(terms, text, value))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface TermSectionsProps {
  source: ImportSource;
  onChange: (changes: Partial<ColumnMapping>) => void;
}

/** Asks what the file's own words for categories and unit types mean. */
export function TermSections({ source: { table, mapping }, onChange }: TermSectionsProps): ReactElement {
  const { columnIndexes, categoryTerms } = mapping;
  const categoryTexts = useMemo(
    () => listUnknownCategories(table, { columnIndexes }),
    [table, columnIndexes],
  );
  const unitTypeTexts = useMemo(
    () => listUnknownUnitTypes(table, { columnIndexes, categoryTerms }),
    [table, columnIndexes, categoryTerms],
  );
  return (
    <>
      <TermSection
        title="Categories in your file"
        question="What are these rows?"
        texts={categoryTexts}
        choices={categoryChoices}
        terms={categoryTerms}
        onChange={(terms) => onChange({ categoryTerms: terms })}
      />
      <TermSection
        title="Unit types in your file"
        question="Which type of unit is this?"
        texts={unitTypeTexts}
        choices={unitTypeChoices}
        terms={mapping.unitTypeTerms}
        onChange={(terms) => onChange({ unitTypeTerms: terms })}
      />
    </>
  );
}
