import { BlobFileStore } from './BlobFileStore';
import { readBlob } from './readBlob';

test.each([
  ['manual.pdf', 'application/pdf'],
  ['photo.jpg', 'image/jpeg'],
])('stores an HTML source named %s as %s', async (name, expectedType) => {
  const files = new BlobFileStore();
  const source = new Blob(['%PDF-<h1>Manual</h1>'], { type: 'text/html' });

  await files.importFile(files.writeTemporaryBlob(source), name);

  expect((await readBlob(files.getUri(name))).type).toBe(expectedType);
});
