import { createTestServices } from '../../../dev/testing/createTestServices';
import type { FileStorage } from '../files';
import { fileStorage } from './fileStorage';

// The stand-in runs the same cases, so that the other tests can rely on it.
describe.each<[string, FileStorage]>([
  ['Expo storage', fileStorage],
  ['stand-in storage', createTestServices().files],
])('%s', (_, files) => {
  afterEach(() => files.remove('visits'));

  it('creates parent directories when writing', async () => {
    await files.write('visits/1/documents/quote.html', 'Quote');

    expect(await files.readText('visits/1/documents/quote.html')).toBe('Quote');
  });

  it('lists nested files by the paths that they were written with', async () => {
    const paths = ['visits/1/Żółć & Co [B] 100% #2.pdf', 'visits/2/photos/original.jpg'];
    for (const path of paths) await files.write(path, 'content');

    expect((await files.listFiles('visits')).sort()).toEqual(paths);
  });

  it('escapes the characters that the Android URI parser refuses', () => {
    expect(files.getUri('visits/1/Unit [B] | ^.pdf')).not.toMatch(/[[\]|^ ]/);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await files.listFiles('visits')).toEqual([]);
  });

  it('moves a file into a new directory', async () => {
    await files.write('visits/source.pdf', 'content');

    await files.move(files.getUri('visits/source.pdf'), 'visits/1/quote.pdf');

    expect(await files.listFiles('visits')).toEqual(['visits/1/quote.pdf']);
  });

  it('rejects a move onto an existing file', async () => {
    await files.write('visits/source.pdf', 'new');
    await files.write('visits/quote.pdf', 'old');

    await expect(files.move(files.getUri('visits/source.pdf'), 'visits/quote.pdf')).rejects.toThrow();
  });

  it('removes a directory with its contents', async () => {
    await files.write('visits/1/photos/original.jpg', 'content');

    await files.remove('visits/1');

    expect(await files.exists('visits/1/photos/original.jpg')).toBe(false);
  });

  it('replaces a longer file through a writer', async () => {
    await files.write('visits/archive.zip', 'longer content');

    const writer = await files.openWriter('visits/archive.zip');
    await writer.write(Uint8Array.of(1, 2));
    await writer.write(Uint8Array.of(3));
    await writer.close();

    expect([...(await files.readBytes(files.getUri('visits/archive.zip')))]).toEqual([1, 2, 3]);
  });

  it('reads from an offset up to the end of the file', async () => {
    await files.write('visits/archive.zip', Uint8Array.of(1, 2, 3, 4));
    const reader = await files.openReader(files.getUri('visits/archive.zip'));

    reader.seek(2);

    expect([...(await reader.read(10))]).toEqual([3, 4]);
  });
});
