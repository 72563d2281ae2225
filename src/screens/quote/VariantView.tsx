import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { findLine } from '../../domain/quote/lineEdits';
import type { QuoteVariant } from '../../domain/quote/types';
import { useIsReadOnly } from '../../store/context';
import { QuoteStatusCard } from '../sales/QuoteStatusCard';
import { CustomLineSheet } from './CustomLineSheet';
import { LineSections } from './LineSections';
import { LineSheet } from './LineSheet';
import { MarginSheet } from './MarginSheet';
import { OrphanedEdits } from './OrphanedEdits';
import { TermsSection } from './TermsSection';
import { TermsSheet } from './TermsSheet';
import { TotalsCard } from './TotalsCard';
import { useLinkPrice } from './useLinkPrice';
import { VariantBanners } from './VariantBanners';

type OpenSheet = { kind: 'line' | 'custom'; sourceKey: string } | { kind: 'newLine' | 'terms' | 'margin' };

/** One variant, from its total down to its terms, and the sheets that edit it. */
export function VariantView({ variant }: { variant: QuoteVariant }): ReactElement {
  const isReadOnly = useIsReadOnly();
  const linkPrice = useLinkPrice(variant);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const handleClose = (): void => setSheet(null);
  const openLine = sheet?.kind === 'line' ? findLine(variant, sheet.sourceKey) : undefined;

  return (
    <>
      <TotalsCard variant={variant} />
      <VariantBanners variant={variant} onOpenMargin={() => setSheet({ kind: 'margin' })} />
      <QuoteStatusCard />
      <OrphanedEdits variant={variant} />
      <LineSections
        variant={variant}
        onOpen={({ kind, sourceKey }) => setSheet({ kind: kind === 'custom' ? 'custom' : 'line', sourceKey })}
      />
      {!isReadOnly && (
        <Button
          label="Add a line"
          variant="outlined"
          icon="add"
          onPress={() => setSheet({ kind: 'newLine' })}
        />
      )}
      <TermsSection
        variant={variant}
        onOpenTerms={() => setSheet({ kind: 'terms' })}
        onOpenMargin={() => setSheet({ kind: 'margin' })}
      />

      {openLine && (
        <LineSheet variant={variant} line={openLine} onLinkPrice={linkPrice} onClose={handleClose} />
      )}
      {sheet?.kind === 'custom' && (
        <CustomLineSheet variant={variant} sourceKey={sheet.sourceKey} onClose={handleClose} />
      )}
      {sheet?.kind === 'newLine' && <CustomLineSheet variant={variant} onClose={handleClose} />}
      {sheet?.kind === 'terms' && <TermsSheet variant={variant} onClose={handleClose} />}
      {sheet?.kind === 'margin' && <MarginSheet variant={variant} onClose={handleClose} />}
    </>
  );
}
