import { currencyNames } from './currencyNames';
import type { CompanyProfile } from './types';

/** Standard rates, offered as a starting value. Elsewhere the rate starts at zero. */
const regionTaxes: Record<string, Pick<CompanyProfile, 'taxName' | 'taxRateMilliPercent'>> = {
  GB: { taxName: 'VAT', taxRateMilliPercent: 20_000 },
  AU: { taxName: 'GST', taxRateMilliPercent: 10_000 },
  NZ: { taxName: 'GST', taxRateMilliPercent: 15_000 },
  SG: { taxName: 'GST', taxRateMilliPercent: 9_000 },
  IN: { taxName: 'GST', taxRateMilliPercent: 18_000 },
  CA: { taxName: 'GST/HST', taxRateMilliPercent: 0 },
  US: { taxName: 'Sales tax', taxRateMilliPercent: 0 },
};

export function createDefaultCompany(regionCode: string | null, currencyCode: string | null): CompanyProfile {
  return {
    name: '',
    address: '',
    phone: '',
    email: '',
    registrationNumbers: '',
    logoPath: null,
    primaryColor: '#0B1E3F',
    footerText: '',
    currency: currencyCode !== null && currencyCode in currencyNames ? currencyCode : 'GBP',
    ...(regionTaxes[regionCode ?? ''] ?? { taxName: 'VAT', taxRateMilliPercent: 0 }),
    depositMilliPercent: 30_000,
    defaultMarkupMilliPercent: 25_000,
    validityDays: 30,
    termsText: '',
    paymentDetails: '',
    emailText: '',
  };
}
