import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';

/** For a screen whose variant or unit was removed while it was open. */
export function MissingRecordView({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<ScreenHeader title={title} />}>
      <MessageView
        illustration="error"
        title="No longer in the quote"
        message="It has been removed from this visit."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </MessageView>
    </ScreenLayout>
  );
}
