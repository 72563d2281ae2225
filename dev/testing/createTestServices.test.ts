import { createTestServices } from './createTestServices';

describe('files', () => {
  it('does not finish a move that is not awaited', async () => {
    const { files } = createTestServices();
    const uri = await files.writeTemporary('print.pdf', 'content');

    const move = files.move(uri, 'visits/quote.pdf');

    expect(await files.exists('visits/quote.pdf')).toBe(false);
    await move;
  });

  it('invalidates earlier URIs when the container moves', async () => {
    const { files, volume } = createTestServices();
    await files.write('company/logo.png', 'content');
    const uri = files.getUri('company/logo.png');

    volume.changeRoot();

    await expect(files.readBytes(uri)).rejects.toThrow('is outside');
  });

  it('refuses a URI where a relative path is expected', async () => {
    const { files } = createTestServices();

    await expect(files.write(files.getUri('company/logo.png'), 'content')).rejects.toThrow(
      'must be relative',
    );
  });
});

describe('database', () => {
  it('keeps committed rows and loses an open transaction on restart', async () => {
    const services = createTestServices();
    const connection = await services.openDatabase();
    await connection.execute("CREATE TABLE notes (text); INSERT INTO notes VALUES ('committed')");
    await connection.execute("BEGIN; INSERT INTO notes VALUES ('uncommitted')");

    const reopened = await services.openDatabase();

    expect(await reopened.query('SELECT text FROM notes', [])).toEqual([['committed']]);
  });
});
