import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { legalTexts } from './legalTexts';

export function LegalScreen({ route }: Pick<ScreenProps<'Terms' | 'Privacy'>, 'route'>): ReactElement {
  const { title, summary, sections } = legalTexts[route.name];
  return (
    <ScreenLayout header={<ScreenHeader title={title} />} showsReadOnlyNotice={false}>
      <Banner tone="green" icon="verified-user" title={summary} />
      {sections.map(({ heading, body }) => (
        <Section key={heading} title={heading}>
          <Card>
            <Text selectable>{body}</Text>
          </Card>
        </Section>
      ))}
    </ScreenLayout>
  );
}
