import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { theme } from '../../constants/theme';
import { listPrintableKinds, type DocumentSource } from '../../documents/documentContent';
import { documentKindLabels } from '../../documents/documentNames';
import { listOptions } from '../../domain/sales/quotation';
import type { DocumentKind } from '../../domain/sales/types';
import { useEditVisit } from '../../store/useVisit';
import { documentKindDescriptions, documentKindIcons } from './documentLabels';
import { QuotedVariantCard } from './QuotedVariantCard';

interface DocumentChoicesProps {
  source: DocumentSource;
  /** The kind that is being printed. */
  pendingKind: DocumentKind | null;
  onChoose: (kind: DocumentKind) => void;
}

export function DocumentChoices({ source, pendingKind, onChoose }: DocumentChoicesProps): ReactElement {
  const navigation = useNavigation();
  const editVisit = useEditVisit();
  const { visit, company } = source;
  const [quotedVariant, ...otherOptions] = listOptions(visit.variants);

  return (
    <>
      {quotedVariant ? (
        <QuotedVariantCard source={source} variant={quotedVariant} />
      ) : (
        <Banner
          tone="blue"
          title="No quote yet"
          message="Choose a brand on the Quote tab to make a quote or an order list."
          onPress={() => navigation.navigate('Visit', { visitId: visit.id, screen: 'Quote' }, { pop: true })}
        />
      )}
      {!company.name && (
        <Banner
          tone="amber"
          icon="business"
          title="Add your company"
          message="Your name and logo go on every PDF."
          onPress={() => navigation.navigate('CompanySettings')}
        />
      )}
      <Section title="Make a document">
        <RowGroup>
          {listPrintableKinds(visit).map((kind) => (
            <ListRow
              key={kind}
              icon={documentKindIcons[kind]}
              title={documentKindLabels[kind]}
              detail={documentKindDescriptions[kind]}
              accessory={
                kind === pendingKind ? (
                  <ActivityIndicator color={theme.colors.orange} aria-hidden />
                ) : undefined
              }
              onPress={() => onChoose(kind)}
            />
          ))}
        </RowGroup>
        {otherOptions.length > 0 && (
          <RowGroup>
            <SwitchRow
              title="Include other options"
              detail={`Quotes also show ${otherOptions.map((option) => option.brand).join(', ')}`}
              value={visit.includesOptions}
              onChange={(includesOptions) => editVisit((current) => ({ ...current, includesOptions }))}
            />
          </RowGroup>
        )}
      </Section>
    </>
  );
}
