import { hash, randomBytes, randomInt } from 'node:crypto';
import { LIMITS } from '@rifqa/rules';

export const generateToken = () => randomBytes(32).toString('base64url');

export const hashToken = token => hash('sha256', token, 'base64url');

export const generateCode = () =>
  String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
