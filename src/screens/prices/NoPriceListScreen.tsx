import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';

/** Stands in for a screen that needs a price list, until one is imported. */
export function NoPriceListScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<ScreenHeader title={title} />}>
      <MessageView
        illustration="prices"
        title="No price list yet"
        message="Quotes are priced from your own list."
      >
        <Button
          variant="action"
          icon="upload-file"
          label="Import prices"
          onPress={() => navigation.navigate('PriceImport')}
        />
      </MessageView>
    </ScreenLayout>
  );
}
