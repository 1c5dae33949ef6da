import { Readable } from 'node:stream';
import sql from 'sql-template-tag';
import { ZipFile } from 'yazl';
import { listDocuments, listMediaFiles } from './contents.js';

const BATCH_ROW_COUNT = 1000;

const formatJson = value => JSON.stringify(value, null, 2);

/** Reads by offset because a cursor would hold a pooled connection for a whole download. */
async function* generateJsonArray({ db }, query) {
  let rowCount = 0;
  let rows;
  yield '[';
  do {
    rows = await db.queryRows(sql`${query} limit ${BATCH_ROW_COUNT} offset ${rowCount}`);
    const separator = rowCount > 0 && rows.length > 0 ? ',\n' : '';
    yield separator + rows.map(formatJson).join(',\n');
    rowCount += rows.length;
  } while (rows.length === BATCH_ROW_COUNT);
  yield ']\n';
}

/** Yields nothing for media that was deleted after the download began. */
async function* generateMediaBytes({ mediaStore }, key) {
  const bytes = await mediaStore.getRendition(key, 'full');
  if (bytes) yield bytes;
}

/** Returns a zip stream that reads each file only when the client has taken the previous one. */
export async function createArchiveStream(services, account) {
  const documents = await listDocuments(services, account);
  const mediaFiles = await listMediaFiles(services, account);
  const zipFile = new ZipFile();
  // A broken connection tells the browser that the download failed.
  const abortArchive = error => zipFile.outputStream.destroy(error);
  zipFile.on('error', abortArchive);

  const addFile = (path, chunks, options = {}) =>
    zipFile.addReadStreamLazy(path, options, callback =>
      callback(null, Readable.from(chunks, { objectMode: false }).on('error', abortArchive)),
    );

  for (const { path, record, query } of documents) {
    addFile(path, query ? generateJsonArray(services, query) : [formatJson(record)]);
  }
  for (const { path, key } of mediaFiles) {
    addFile(path, generateMediaBytes(services, key), { compress: false });
  }
  zipFile.end();
  return zipFile.outputStream;
}
