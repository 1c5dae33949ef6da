import { hash, verify } from '@node-rs/argon2';
import { generateToken } from './tokens.js';

/** The library's defaults are argon2id with OWASP's minimum cost. */
export const hashPassword = password => hash(password);

const DECOY_HASH = await hashPassword(generateToken());

/** Takes as long without a `passwordHash`, so that timing does not reveal an unknown address. */
export const verifyPassword = (passwordHash, password) =>
  verify(passwordHash ?? DECOY_HASH, password);
