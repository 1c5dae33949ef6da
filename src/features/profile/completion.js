const REQUIRED_ANSWER_COUNT = 8;

const OPTIONAL_STEPS = {
  bio: profile => profile.bio,
  photos: profile => profile.photos.length > 1,
  education: profile => profile.education,
  profession: profile => profile.profession,
  height: profile => profile.heightCm,
  verification: profile => ['pending', 'verified'].includes(profile.verification),
};

/** Returns how complete a profile is, and the name of the next thing to add, if any. */
export function getCompletion(profile) {
  const stepNames = Object.keys(OPTIONAL_STEPS);
  const missingSteps = stepNames.filter(name => !OPTIONAL_STEPS[name](profile));
  return {
    fraction: 1 - missingSteps.length / (stepNames.length + REQUIRED_ANSWER_COUNT),
    nextStep: missingSteps[0],
  };
}
