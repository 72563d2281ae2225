import { createTestServices } from '../../dev/testing/createTestServices';
import { startSeeder } from '../../dev/testing/seedApp';
import { buildPhoto } from '../../dev/fixtures/surveyRecords';
import { ReadOnlyError } from './writeStore';

async function setUpVisit(seed = {}) {
  const services = createTestServices();
  const seeder = await startSeeder(services);
  await seeder.addCompany();
  await seeder.importPriceList();
  const visitId = await seeder.addVisit({ example: 'single-split', brands: ['Norvane'], ...seed });
  const restart = async () => {
    const { stores } = await startSeeder(services);
    await stores.visits.getState().openVisit(visitId);
    return stores.visits.getState();
  };
  return { services, stores: seeder.stores, visits: seeder.stores.visits.getState(), visitId, restart };
}

const rename = (visit) => ({ ...visit, customerName: 'Renamed' });
const lengthenCable = (visit) => ({
  ...visit,
  systems: visit.systems.map((system) => ({
    ...system,
    electrics: { ...system.electrics, cableMm: 18_000 },
  })),
});
const getSubtotal = (visit) => visit.variants[0].result.totals.subtotalMinor;
const SUBTOTAL_WITH_LONGER_CABLE = 163_297 + 10 * 269;

describe('editing', () => {
  it('recalculates the variants before the save has ended', async () => {
    const { visits, visitId } = await setUpVisit();
    const saving = visits.editVisit(visitId, lengthenCable);
    expect(getSubtotal(visits.getVisit(visitId))).toBe(SUBTOTAL_WITH_LONGER_CABLE);
    await saving;
  });

  it('saves a recalculated variant when the edit precedes the loading of its price book', async () => {
    const { visitId, restart } = await setUpVisit();
    await (await restart()).editVisit(visitId, lengthenCable);
    expect(getSubtotal((await restart()).getVisit(visitId))).toBe(SUBTOTAL_WITH_LONGER_CABLE);
  });

  it('saves the last of several overlapping edits', async () => {
    const { visits, visitId, restart } = await setUpVisit();
    await Promise.all(
      ['A', 'Al', 'Ali'].map((customerName) =>
        visits.editVisit(visitId, (visit) => ({ ...visit, customerName })),
      ),
    );
    expect((await restart()).getVisit(visitId).customerName).toBe('Ali');
  });

  it('does not recreate a visit from an edit that overlaps its deletion', async () => {
    const { visits, visitId, restart } = await setUpVisit();
    await Promise.all([visits.deleteVisit(visitId), visits.editVisit(visitId, rename)]);
    expect(await (await restart()).openVisit(visitId)).toBeNull();
  });
});

describe('with a full disk', () => {
  async function setUpFailedEdit() {
    const context = await setUpVisit();
    context.services.configure({ isDiskFull: true });
    await context.visits.editVisit(context.visitId, rename);
    return context;
  }

  it('keeps the edit in memory', async () => {
    const { visits, visitId } = await setUpFailedEdit();
    expect(visits.getVisit(visitId).customerName).toBe('Renamed');
  });

  it('reports the cause', async () => {
    const { stores } = await setUpFailedEdit();
    expect([...stores.writes.getState().failures.values()]).toMatchObject([
      { message: expect.stringContaining('storage is full') },
    ]);
  });

  it('saves the edit on retry', async () => {
    const { services, stores, visitId, restart } = await setUpFailedEdit();
    services.configure({ isDiskFull: false });
    await stores.writes.getState().retryFailures();
    expect((await restart()).getVisit(visitId).customerName).toBe('Renamed');
  });

  it('still starts and opens a visit', async () => {
    const { visitId, restart } = await setUpFailedEdit();
    expect((await restart()).getVisit(visitId).customerName).toBe('Priya Raman');
  });
});

describe('after the trial', () => {
  async function setUpExpiredTrial() {
    const { services, visitId, restart } = await setUpVisit();
    services.clock.advanceDays(31);
    return { visits: await restart(), visitId };
  }

  it('ignores an edit', async () => {
    const { visits, visitId } = await setUpExpiredTrial();
    await visits.editVisit(visitId, rename);
    expect(visits.getVisit(visitId).customerName).toBe('Priya Raman');
  });

  it('rejects a new visit', async () => {
    const { visits, visitId } = await setUpExpiredTrial();
    await expect(visits.addVisit(visits.getVisit(visitId))).rejects.toThrow(ReadOnlyError);
  });
});

describe('files', () => {
  async function setUpPhoto() {
    const context = await setUpVisit();
    const { services, visits, visitId } = context;
    const [originalPath, thumbnailPath] = ['original', 'thumbnail'].map(
      (name) => `visits/${visitId}/${name}.jpg`,
    );
    await services.files.write(originalPath, 'original');
    await services.files.write(thumbnailPath, 'thumbnail');
    await visits.editVisit(visitId, (visit) => ({
      ...visit,
      photos: [{ ...buildPhoto({}), originalPath, thumbnailPath }],
    }));
    return { ...context, photoPaths: [originalPath, thumbnailPath] };
  }

  it('deletes the files of a removed record', async () => {
    const { services, visits, visitId } = await setUpPhoto();
    await visits.editVisit(visitId, (visit) => ({ ...visit, photos: [] }));
    expect(await services.files.listFiles('visits')).toEqual([]);
  });

  it('deletes the files of a deleted visit', async () => {
    const { services, visits, visitId } = await setUpPhoto();
    await visits.deleteVisit(visitId);
    expect(await services.files.listFiles('visits')).toEqual([]);
  });

  it('clears only the file of an interrupted save at start', async () => {
    const { services, visitId, restart, photoPaths } = await setUpPhoto();
    await services.files.write(`visits/${visitId}/interrupted.jpg`, 'orphan');
    await restart();
    expect((await services.files.listFiles('visits')).sort()).toEqual(photoPaths);
  });

  it('keeps a removed logo that a sent revision prints', async () => {
    const { services, stores, restart } = await setUpVisit({ stage: 'sent' });
    const { logoPath } = stores.company.getState().company;
    await stores.company.getState().updateCompany({ logoPath: null });
    await restart();
    expect(await services.files.exists(logoPath)).toBe(true);
  });
});

describe('duplicating', () => {
  async function setUpCopy() {
    const { visits, visitId } = await setUpVisit({ stage: 'sent' });
    const source = visits.getVisit(visitId);
    const { customerPhone, customerEmail, siteAddress, visitDate, requirements } = source;
    const details = {
      customerName: 'Neighbour',
      customerPhone,
      customerEmail,
      siteAddress,
      visitDate,
      requirements,
      location: null,
    };
    return { source, copy: visits.getVisit(await visits.addVisit(details, visitId)) };
  }

  it('copies the survey', async () => {
    const { source, copy } = await setUpCopy();
    expect(copy).toMatchObject({ customerName: 'Neighbour', rooms: source.rooms, systems: source.systems });
  });

  it('copies no quote', async () => {
    const { copy } = await setUpCopy();
    expect(copy).toMatchObject({ quoteNumber: null, variants: [], revisions: [], events: [] });
  });
});
