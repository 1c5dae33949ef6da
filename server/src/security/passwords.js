import { hash, verify } from '@node-rs/argon2';
import PQueue from 'p-queue';
import { generateToken } from './tokens.js';

// Each hash holds 19 MB and one of the four threads that images and DNS lookups also use.
const hashQueue = new PQueue({ concurrency: 1 });

/** The library's defaults are argon2id with OWASP's minimum cost. */
export const hashPassword = password => hashQueue.add(() => hash(password));

const DUMMY_HASH = await hashPassword(generateToken());

/** Takes as long without a `passwordHash`, so that timing does not reveal an unknown address. */
export const verifyPassword = (passwordHash, password) =>
  hashQueue.add(() => verify(passwordHash ?? DUMMY_HASH, password));
