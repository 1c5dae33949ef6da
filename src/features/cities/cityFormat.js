// The encoding of src/assets/cities.json, which tools/cities.mjs writes. Records stay strings
// until a search needs them, so loading the file allocates no object per city.

export const ENTRY_SEPARATOR = ' ';
const FIELD_SEPARATOR = '|';
const BUCKET_KEY_LENGTH = 2;
const INDEX_RADIX = 36;

export function encodeCity({ population, id, name, region, country, lat, lng }) {
  return [population, id, name, region, country, lat, lng].join(FIELD_SEPARATOR);
}

export function decodeCity(record) {
  const [, id, name, region, country, lat, lng] = record.split(FIELD_SEPARATOR);
  return { id: Number(id), name, region, country, lat: Number(lat), lng: Number(lng) };
}

export function decodePopulation(record) {
  return parseInt(record, 10);
}

export function encodeNameEntry({ key, cityIndex, isPrimary }) {
  return [key, cityIndex.toString(INDEX_RADIX), ...(isPrimary ? [1] : [])].join(FIELD_SEPARATOR);
}

export function decodeNameEntry(entry) {
  const [key, cityIndex, primaryFlag] = entry.split(FIELD_SEPARATOR);
  return { key, cityIndex: parseInt(cityIndex, INDEX_RADIX), isPrimary: Boolean(primaryFlag) };
}

/** Returns the key of the `nameBuckets` item that indexes the folded name `key`. */
export function getBucketKey(key) {
  return key.slice(0, BUCKET_KEY_LENGTH);
}
