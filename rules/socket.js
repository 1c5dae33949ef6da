export const SOCKET_PATH = '/socket';

export const SOCKET_CLOSE_CODES = {
  restarting: 1012,
  malformedFrame: 4400,
  unauthorized: 4401,
  flooding: 4429,
};

/** A chat is read in a scope: the id of one of the account's profiles, or this value. */
export const WALI_SCOPE = 'wali';
