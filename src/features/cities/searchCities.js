import cityList from '../../assets/cities.json';
import {
  ENTRY_SEPARATOR,
  decodeCity,
  decodeNameEntry,
  decodePopulation,
  getBucketKey,
} from './cityFormat';
import { foldName } from '../../i18n/foldName';

const MAX_RESULTS = 20;
const COMMA = /[,،]/;

// A match scores its city's population multiplied by one of these weights.
const PRIMARY_NAME_WEIGHTS = { exact: 15, prefix: 1 };
const ALTERNATE_NAME_WEIGHTS = { exact: 2, prefix: 0.02 };

function scoreEntry({ key, cityIndex, isPrimary }, query) {
  const weights = isPrimary ? PRIMARY_NAME_WEIGHTS : ALTERNATE_NAME_WEIGHTS;
  const weight = key === query ? weights.exact : weights.prefix;
  return weight * decodePopulation(cityList.records[cityIndex]);
}

/** Returns the records of the cities with a name that starts with `name`, best first. */
function findRecords(name) {
  const query = foldName(name);
  const entries = cityList.nameBuckets[getBucketKey(query)]?.split(ENTRY_SEPARATOR) ?? [];
  const cityIndexes = entries
    .filter(entry => entry.startsWith(query))
    .map(decodeNameEntry)
    .map(entry => ({ cityIndex: entry.cityIndex, score: scoreEntry(entry, query) }))
    .sort((first, second) => second.score - first.score)
    .map(match => match.cityIndex);
  return [...new Set(cityIndexes)].map(cityIndex => cityList.records[cityIndex]);
}

/** Keeps the `records` whose region or country starts with `area`. */
function filterByArea(records, area) {
  const query = foldName(area);
  return records.filter(record => {
    const { region, country } = decodeCity(record);
    return [foldName(region), ...cityList.countryKeys[country]].some(key => key.startsWith(query));
  });
}

/** Reads the fewest trailing words of `text` as an area, as in "Hyderabad Pakistan". */
function findRecordsByWords(text) {
  const words = text.trim().split(/\s+/);
  let records = findRecords(text);
  for (let wordCount = words.length - 1; wordCount > 0 && records.length === 0; wordCount -= 1) {
    const name = words.slice(0, wordCount).join(' ');
    records = filterByArea(findRecords(name), words.slice(wordCount).join(' '));
  }
  return records;
}

/**
 * Returns up to 20 cities that match `text`, best first. A region or country after a comma ranks
 * its cities first and excludes none, since it may be an abbreviation that the list lacks.
 *
 * @returns {{id: number, name: string, region: string, country: string, lat: number,
 *   lng: number}[]} `region` is empty where GeoNames has none.
 */
export function searchCities(text) {
  const [name, area] = text.split(COMMA);
  const records = findRecordsByWords(name);
  const recordsInArea = area ? filterByArea(records, area) : [];
  return [...new Set([...recordsInArea, ...records])].slice(0, MAX_RESULTS).map(decodeCity);
}
