import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { createPalette } from '../../documents/palette';
import type { CompanyProfile } from '../../domain/company/types';
import { useServices } from '../../store/context';

/** The top of a quotation, in the colours that the documents derive from the company's. */
export function LetterheadPreview({ company }: { company: CompanyProfile }): ReactElement {
  const { files } = useServices();
  const { fill, textOnFill, accentText, tint } = createPalette(company.primaryColor);
  const { logoPath, name, address, phone, email } = company;
  const contactLines = [address, phone, email].filter(Boolean);

  return (
    <Card style={styles.sheet}>
      <View testID="letterhead-rule" style={[styles.rule, { backgroundColor: fill }]} />
      <View style={styles.row}>
        {logoPath === null ? (
          <Text variant="cardTitle" numberOfLines={3} style={[styles.column, { color: accentText }]}>
            {name || 'Your company'}
          </Text>
        ) : (
          <Image
            accessible
            accessibilityLabel="Company logo"
            source={{ uri: files.getUri(logoPath) }}
            contentFit="contain"
            contentPosition="left"
            style={styles.logo}
          />
        )}
        <View style={styles.column}>
          {logoPath !== null && (
            <Text variant="small" color="text" align="right" numberOfLines={2}>
              {name}
            </Text>
          )}
          <Text variant="caption" align="right" numberOfLines={6} style={styles.contact}>
            {contactLines.join('\n') || 'Your address\nand phone number'}
          </Text>
        </View>
      </View>
      <View style={[styles.row, styles.body]}>
        <View style={[styles.column, styles.lines]}>
          <Text variant="strong" style={{ color: accentText }}>
            Quotation
          </Text>
          <View style={[styles.line, { backgroundColor: tint }]} />
        </View>
        <View style={[styles.total, { backgroundColor: fill }]}>
          <Text variant="small" style={{ color: textOnFill }}>
            Total
          </Text>
          <View style={[styles.line, styles.amount, { backgroundColor: textOnFill }]} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: 10 },
  rule: { height: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  column: { flex: 1 },
  logo: { flex: 0.55, height: 52 },
  contact: { fontSize: 12, lineHeight: 16 },
  body: { paddingTop: 10, borderTopWidth: 1, borderTopColor: theme.colors.border },
  lines: { gap: theme.spacing.xs },
  line: { height: 6, borderRadius: theme.radii.round },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.lg,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.spacing.xs,
  },
  amount: { width: 44 },
});
