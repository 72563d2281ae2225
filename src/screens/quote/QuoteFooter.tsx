import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { theme } from '../../constants/theme';
import type { QuoteVariant } from '../../domain/quote/types';
import { offerVariant } from '../../domain/quote/variants';
import { useFeedback, useIsReadOnly } from '../../store/context';
import { useEditVisit, useVisit, useVisitId } from '../../store/useVisit';

export function QuoteFooter({ variant }: { variant: QuoteVariant }): ReactElement {
  const navigation = useNavigation();
  const visitId = useVisitId();
  const editVisit = useEditVisit();
  const isReadOnly = useIsReadOnly();
  const { confirm } = useFeedback();
  const offeredBrand = useVisit((visit) => visit.variants.find(({ isOffered }) => isOffered)?.brand);

  /** Documents print the offered variant, so the one in view is offered first. Replacing an offer asks. */
  async function shouldOffer(): Promise<boolean> {
    if (isReadOnly || variant.isOffered) return false;
    if (offeredBrand === undefined) return true;
    return confirm({
      title: `Offer ${variant.brand} instead?`,
      message: `Documents quote the offered brand, which is ${offeredBrand}.`,
      confirmLabel: `Offer ${variant.brand}`,
      cancelLabel: `Keep ${offeredBrand}`,
    });
  }

  async function handleDocuments(): Promise<void> {
    if (await shouldOffer()) editVisit((visit) => offerVariant(visit, variant.id));
    navigation.navigate('Documents', { visitId });
  }

  return (
    <View style={styles.row}>
      <Button
        label="Compare"
        variant="outlined"
        style={styles.secondary}
        onPress={() => navigation.navigate('Compare', { visitId })}
      />
      <Button
        label="Documents"
        variant="action"
        icon="picture-as-pdf"
        style={styles.main}
        onPress={() => void handleDocuments()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.spacing.sm },
  secondary: { minWidth: '32%' },
  main: { flex: 1 },
});
