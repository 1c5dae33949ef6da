import { isSelfRun } from '@rifqa/rules';

/** "Your daughter", "Your brother" and the like. */
export const describeRelation = (t, profile) =>
  t(`family.relations.${isSelfRun(profile) ? 'self' : profile.createdFor}`, {
    context: profile.gender,
  });
