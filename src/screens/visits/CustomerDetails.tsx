import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatLongDate } from '../../domain/dates';
import { describeAccuracy, formatCoordinates } from '../../domain/visit/siteLocation';
import type { VisitDetails } from '../../domain/visit/types';
import { CallRow } from './CallRow';

export function CustomerDetails({ details }: { details: VisitDetails }): ReactElement {
  const { customerPhone, customerEmail, siteAddress, visitDate, location, requirements } = details;
  return (
    <>
      <RowGroup>
        {customerPhone !== '' && <CallRow phoneNumber={customerPhone} />}
        {customerEmail !== '' && <ListRow icon="mail" title={customerEmail} />}
        {siteAddress !== '' && <ListRow icon="home" title={siteAddress} />}
        {location && (
          <ListRow icon="place" title={formatCoordinates(location)} detail={describeAccuracy(location)} />
        )}
        <ListRow icon="event" title={formatLongDate(visitDate)} />
      </RowGroup>
      <Section title="Requirements">
        <Card>
          <Text selectable color={requirements ? 'text' : 'secondaryText'}>
            {requirements || 'None recorded'}
          </Text>
        </Card>
      </Section>
    </>
  );
}
