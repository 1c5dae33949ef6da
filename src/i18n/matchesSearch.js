import { foldName } from './foldName';

/** Ignores case, accents, spacing and the variant forms of Arabic letters. */
export const matchesSearch = (text, searchText) => foldName(text).includes(foldName(searchText));
