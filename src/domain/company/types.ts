/** The settings that affect a price. A variant keeps the values it was priced with. */
export interface PricingSettings {
  /** ISO 4217 code. Amounts are hundredths of this currency. */
  currency: string;
  taxName: string;
  taxRateMilliPercent: number;
  depositMilliPercent: number;
  defaultMarkupMilliPercent: number;
}

export interface QuoteTerms {
  validityDays: number;
  termsText: string;
  paymentDetails: string;
  /** The e-mail body, with `{customer}`, `{company}` and `{quote}` placeholders. Blank uses the default. */
  emailText: string;
}

export interface CompanyProfile extends PricingSettings, QuoteTerms {
  name: string;
  address: string;
  phone: string;
  email: string;
  registrationNumbers: string;
  /** Relative to the documents directory. */
  logoPath: string | null;
  /** `#RRGGBB`. */
  primaryColor: string;
  footerText: string;
}

/** Choices remembered from earlier visits and offered as defaults. */
export interface Preferences {
  brands: string[];
  roomHeightMm: number | null;
}
