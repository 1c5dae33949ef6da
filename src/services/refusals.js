const TRANSIENT_CODES = ['offline', 'timeout', 'server_error'];

/** True when the same request may succeed if it is sent again. */
export const isTransient = error => TRANSIENT_CODES.includes(error.code);
