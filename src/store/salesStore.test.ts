import { createTestServices } from '../../dev/testing/createTestServices';
import { startSeeder } from '../../dev/testing/seedApp';
import { updateVariant } from '../domain/quote/variants';
import { formatQuoteNumber } from '../domain/sales/quotation';
import { summarizeVisit } from '../domain/visit/summarizeVisit';

const NORVANE_TOTAL = 195_956;
const KALDERA_TOTAL = 196_068;

async function setUpQuote(seed = {}) {
  const services = createTestServices();
  const seeder = await startSeeder(services);
  await seeder.addCompany();
  await seeder.importPriceList();
  const quoteSeed = { example: 'single-split', brands: ['Norvane', 'Kaldera'], stage: 'sent', ...seed };
  const visitId = await seeder.addVisit(quoteSeed);
  const { sales, visits } = seeder.stores;
  const getVisit = () => visits.getState().getVisit(visitId);
  const editVisit = (edit) => visits.getState().editVisit(visitId, edit);
  const addDiscount = () =>
    editVisit((visit) =>
      updateVariant(visit, visit.variants[0].id, (variant) => ({
        ...variant,
        discount: { kind: 'amount', amountMinor: 10_000 },
      })),
    );
  return { services, seeder, sales, quoteSeed, visitId, getVisit, editVisit, addDiscount };
}

describe('quote numbers', () => {
  it('issues Q-0003 after Q-0002 is deleted and the app restarts', async () => {
    const { services, seeder, quoteSeed } = await setUpQuote();
    await seeder.stores.visits.getState().deleteVisit(await seeder.addVisit(quoteSeed));
    const restarted = await startSeeder(services);
    const visitId = await restarted.addVisit(quoteSeed);
    expect(formatQuoteNumber(restarted.stores.visits.getState().getVisit(visitId).quoteNumber)).toBe(
      'Q-0003',
    );
  });

  it('keeps the number across revisions', async () => {
    const { sales, visitId, addDiscount } = await setUpQuote();
    await addDiscount();
    expect(await sales.prepareQuotation(visitId)).toMatchObject({ quoteNumber: 1, revisionNumber: 2 });
  });
});

describe('a sent revision', () => {
  it('keeps its dates and terms when time passes and settings change', async () => {
    const { services, seeder, sales, visitId } = await setUpQuote();
    const sent = await sales.prepareQuotation(visitId);
    services.clock.advanceDays(5);
    await seeder.stores.company
      .getState()
      .updateCompany({ termsText: 'New terms', taxRateMilliPercent: 5000 });
    expect(await sales.prepareQuotation(visitId)).toEqual(sent);
  });

  it('keeps its figures after a later edit', async () => {
    const { getVisit, addDiscount } = await setUpQuote();
    await addDiscount();
    expect(getVisit().revisions[0].quotation.variants[0].result.totals.totalMinor).toBe(NORVANE_TOTAL);
  });

  it('stays current after an edit that the quote does not print', async () => {
    const { getVisit, editVisit } = await setUpQuote();
    await editVisit((visit) => ({
      ...visit,
      notes: [{ id: 'note', kind: 'access', text: 'Dog in the garden' }],
    }));
    expect(summarizeVisit(getVisit()).status).toBe('sent');
  });

  it('is not frozen twice when it is sent again', async () => {
    const { sales, visitId, getVisit } = await setUpQuote();
    await sales.markSent(visitId, await sales.prepareQuotation(visitId), []);
    expect(getVisit().revisions).toHaveLength(1);
  });

  it('is followed by one with a new validity date when revised unchanged', async () => {
    const { services, sales, visitId } = await setUpQuote();
    services.clock.advanceDays(10);
    await sales.reviseQuote(visitId);
    expect(await sales.prepareQuotation(visitId)).toMatchObject({
      revisionNumber: 2,
      validUntil: '2026-07-25',
    });
  });
});

describe('acceptance', () => {
  it('accepts a printed option within the sent revision', async () => {
    const { sales, visitId, getVisit } = await setUpQuote({
      edit: (visit) => ({ ...visit, includesOptions: true }),
    });
    await sales.acceptQuote(visitId, getVisit().variants[1].id, null);
    expect(getVisit().revisions).toMatchObject([
      { decision: { kind: 'accepted', variantId: getVisit().variants[1].id } },
    ]);
  });

  it('starts the next revision for a variant that was not printed', async () => {
    const { sales, visitId, getVisit } = await setUpQuote();
    await sales.acceptQuote(visitId, getVisit().variants[1].id, null);
    expect(getVisit().revisions).toMatchObject([{ decision: null }, { decision: { kind: 'accepted' } }]);
  });

  it('shows the accepted total on Home', async () => {
    const { sales, visitId, getVisit } = await setUpQuote({
      edit: (visit) => ({ ...visit, includesOptions: true }),
    });
    await sales.acceptQuote(visitId, getVisit().variants[1].id, null);
    expect(summarizeVisit(getVisit())).toMatchObject({
      status: 'accepted',
      minTotalMinor: KALDERA_TOTAL,
      maxTotalMinor: KALDERA_TOTAL,
    });
  });
});

describe('after the second option is accepted', () => {
  async function setUpAcceptedOption() {
    const context = await setUpQuote({ edit: (visit) => ({ ...visit, includesOptions: true }) });
    await context.sales.acceptQuote(context.visitId, context.getVisit().variants[1].id, null);
    return context;
  }

  const renameRooms = (visit) => ({
    ...visit,
    rooms: visit.rooms.map((room) => ({ ...room, name: 'Loft' })),
  });

  it('offers that variant', async () => {
    const { getVisit } = await setUpAcceptedOption();
    expect(getVisit().variants.find((variant) => variant.isOffered).brand).toBe('Kaldera');
  });

  it('prints that variant first', async () => {
    const { sales, visitId } = await setUpAcceptedOption();
    expect((await sales.prepareQuotation(visitId)).variants[0].brand).toBe('Kaldera');
  });

  it.each([
    ['a room is renamed', renameRooms],
    ['options are switched off', (visit) => ({ ...visit, includesOptions: false })],
    ['the other variant is removed', (visit) => ({ ...visit, variants: visit.variants.slice(1) })],
  ])('stays accepted when %s', async (_, edit) => {
    const { getVisit, editVisit } = await setUpAcceptedOption();
    await editVisit(edit);
    expect(summarizeVisit(getVisit())).toMatchObject({ status: 'accepted', minTotalMinor: KALDERA_TOTAL });
  });

  it('starts the next revision with that variant when its price changes', async () => {
    const { sales, visitId, editVisit } = await setUpAcceptedOption();
    await editVisit((visit) => ({
      ...visit,
      variants: visit.variants.map((variant) => ({ ...variant, taxRateMilliPercent: 0 })),
    }));
    expect(await sales.prepareQuotation(visitId)).toMatchObject({
      revisionNumber: 2,
      variants: [{ brand: 'Kaldera' }, { brand: 'Norvane' }],
    });
  });

  it('can still be marked as declined', async () => {
    const { sales, visitId, getVisit } = await setUpAcceptedOption();
    await sales.declineQuote(visitId);
    expect(summarizeVisit(getVisit()).status).toBe('declined');
  });
});

describe('status', () => {
  it.each([
    ['draft', { example: undefined, brands: [], stage: undefined }],
    ['surveyed', { stage: undefined }],
    ['surveyed', { brands: ['Tessair'], stage: 'offered' }],
    ['quoted', { stage: 'offered' }],
    ['sent', { stage: 'sent' }],
    ['declined', { stage: 'declined' }],
  ])('is %s for %j', async (expected, seed) => {
    const { getVisit } = await setUpQuote(seed);
    expect(summarizeVisit(getVisit()).status).toBe(expected);
  });

  it('returns to quoted when a sent quote is edited', async () => {
    const { getVisit, addDiscount } = await setUpQuote();
    await addDiscount();
    expect(summarizeVisit(getVisit()).status).toBe('quoted');
  });

  it('gives the range of totals when no variant is offered', async () => {
    const { getVisit } = await setUpQuote({ stage: undefined });
    expect(summarizeVisit(getVisit())).toMatchObject({
      minTotalMinor: NORVANE_TOTAL,
      maxTotalMinor: KALDERA_TOTAL,
    });
  });
});
