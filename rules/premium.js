import { LIMITS } from './limits.js';

/** `id` is the subscription's product id in both stores. */
export const PREMIUM_PLANS = [
  { id: 'rifqa.premium.1m', months: 1 },
  { id: 'rifqa.premium.3m', months: 3 },
  { id: 'rifqa.premium.12m', months: 12 },
];

export const getDailyInterestLimit = isPremium =>
  isPremium ? LIMITS.premiumInterestsPerDay : LIMITS.freeInterestsPerDay;

/** Paid filters stay saved when Premium lapses, but are not applied. */
export const getAppliedFilters = (filters, isPremium) =>
  isPremium ? filters : { ...filters, ethnicities: [], verifiedOnly: false };
