import { calculateAge, getCreatedBy } from '@rifqa/rules';
import { useApiQuery } from '../../../hooks';
import { CandidateCard } from '../../members';

/** The card as others will see it, with the server's own rendition of the main photo. */
export function PreviewStep({ form, subject }) {
  const answers = form.getValues();
  const { photos, photosBlurred: isBlurred } = answers;
  const params = { rendition: isBlurred ? 'blurred' : 'card' };
  const { data } = useApiQuery(`/media/${photos[0].key}`, { params, gcTime: 0 });
  const member = {
    ...answers,
    firstName: subject.name,
    age: calculateAge(answers.birthDate, new Date()),
    createdBy: getCreatedBy(answers.createdFor),
    photo: data && { cardUrl: data.url, isBlurred },
  };
  return <CandidateCard member={member} />;
}
