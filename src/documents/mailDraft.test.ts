import { buildSource } from '../../dev/fixtures/documentSources';
import type { StoredDocument } from '../domain/sales/types';
import { composeMailText } from './mailDraft';

const source = buildSource('single-split');

function buildDocument(changes: Partial<StoredDocument> = {}): StoredDocument {
  const files = { id: 'document', pdfPath: 'a.pdf', htmlPath: 'a.html', fingerprint: '', createdAt: 0 };
  return {
    ...files,
    kind: 'short_quote',
    revisionNumber: 1,
    isDraft: false,
    isFrozen: false,
    ...changes,
  };
}

describe('composeMailText', () => {
  it('addresses the customer, and names the quote and the company', () => {
    expect(composeMailText([buildDocument({ revisionNumber: 2 })], source)).toEqual({
      recipients: ['priya.raman@example.com'],
      subject: 'Quotation Q-0001 rev 2 from Aire Valley Cooling Ltd',
      body: expect.stringMatching(/^Dear Priya Raman,[^]*Q-0001 rev 2[^]*Aire Valley Cooling Ltd$/),
    });
  });

  it('fills the placeholders of the company’s own text once', () => {
    const customSource = buildSource('single-split', () => ({ customerName: '$& {quote}' }), {
      emailText: 'Hi {customer}: {quote} {other}',
    });

    expect(composeMailText([buildDocument()], customSource).body).toBe('Hi $& {quote}: Q-0001 {other}');
  });

  it('keeps the subject on one line', () => {
    const customSource = { ...source, company: { ...source.company, name: 'Cool\r\nAir' } };

    expect(composeMailText([buildDocument()], customSource).subject).toBe('Quotation Q-0001 from Cool Air');
  });

  it('is about the quote when a report goes with it', () => {
    const report = buildDocument({ kind: 'visit_report', revisionNumber: null });

    expect(composeMailText([report, buildDocument()], source).subject).toMatch(/^Quotation/);
  });

  it('mentions no quotation with a report alone', () => {
    const { subject, body } = composeMailText(
      [buildDocument({ kind: 'visit_report', revisionNumber: null })],
      source,
    );

    expect(subject + body).not.toMatch(/quot/i);
  });

  it('does not address an order list to the customer', () => {
    expect(composeMailText([buildDocument({ kind: 'order_list' })], source).recipients).toEqual([]);
  });

  it('has no recipient when the customer has no address', () => {
    const customSource = buildSource('single-split', () => ({ customerEmail: '' }));

    expect(composeMailText([buildDocument()], customSource).recipients).toEqual([]);
  });
});
