import type { CompanyProfile } from '../../src/domain/company/types';

/** Priced like the worked examples. Phone numbers are from the ranges reserved for fiction. */
export const demoCompany: Partial<CompanyProfile> = {
  name: 'Aire Valley Cooling Ltd',
  address: 'Unit 4, Canal Wharf\nLeeds LS11 5PS',
  phone: '0113 496 0142',
  email: 'quotes@airevalley.example',
  registrationNumbers: 'VAT 123 4567 89 · F-Gas REF1000000',
  primaryColor: '#0E7490',
  footerText: 'Aire Valley Cooling Ltd is registered in England and Wales, no. 00000000.',
  currency: 'GBP',
  taxName: 'VAT',
  taxRateMilliPercent: 20_000,
  depositMilliPercent: 30_000,
  defaultMarkupMilliPercent: 25_000,
  termsText:
    'The price covers supply, installation and commissioning in normal working hours. Decorating, scaffolding and upgrades to the electrical supply are not included.',
  paymentDetails: 'Bank transfer to sort code 00-00-00, account 00000000. Please give the quote number.',
};
