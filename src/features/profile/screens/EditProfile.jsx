import { usePreventRemove } from '@react-navigation/native';
import { profileDetailsSchema } from '@rifqa/rules';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import {
  Card,
  DiscardSheet,
  Heading,
  Notice,
  ScrollScreen,
  showBanner,
  SubmitButton,
} from '../../../components';
import { useLocale, useSchemaForm, useServices } from '../../../hooks';
import { useActiveProfile } from '../../session';
import { AboutFields, BasicsFields, FaithFields, MarriageFields } from '../fields/AnswerFields';
import { getPhotoKeys, photoListSchema } from '../fields/photoList';
import { PhotosField } from '../fields/PhotosField';

const SECTIONS = {
  basics: BasicsFields,
  about: AboutFields,
  faith: FaithFields,
  marriage: MarriageFields,
};
const editSchema = profileDetailsSchema.concat(photoListSchema);

const Section = styled(Card)`
  gap: 20px;
`;

function VerificationWarning({ control, profile }) {
  const { t } = useLocale();
  const photos = useWatch({ control, name: 'photos' });
  const isSameSet = photos.length === profile.photos.length && photos.every(photo => !photo.file);
  if (isSameSet || !['verified', 'pending'].includes(profile.verification)) return null;
  return (
    <Notice
      role="alert"
      tone="paid"
      icon="warning-outline"
      message={t('profile.resetsVerification')}
    />
  );
}

export function EditProfile({ navigation }) {
  const { t } = useLocale();
  const { api, session, uploads } = useServices();
  const profile = useActiveProfile();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  const form = useSchemaForm({
    schema: editSchema,
    defaultValues: Object.fromEntries(
      Object.keys(editSchema.fields).map(name => [name, profile[name]]),
    ),
    async onSubmit({ photos, ...details }) {
      await api.put(`${profile.path}/details`, details);
      await api.put(`${profile.path}/photos`, { photoKeys: getPhotoKeys(photos) });
      await session.refreshAccount();
      showBanner({ title: t('profile.saved') });
      setIsSaved(true);
    },
  });
  const { control, formState, getValues } = form;

  usePreventRemove(formState.isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  useEffect(
    () => () => getValues('photos').forEach(({ file }) => file && uploads.deleteFile(file)),
    [getValues, uploads],
  );

  const footer = (
    <>
      <VerificationWarning control={control} profile={profile} />
      <SubmitButton isLongForm form={form} variant="gradient" label={t('common.save')} />
    </>
  );

  return (
    <ScrollScreen title={t('profile.edit')} footer={footer}>
      <Section>
        <Heading variant="label">{t('sections.photos')}</Heading>
        <PhotosField keepsLastPhoto form={form} />
      </Section>
      {Object.entries(SECTIONS).map(([name, Fields]) => (
        <Section key={name}>
          <Heading variant="label">{t(`sections.${name}`)}</Heading>
          <Fields control={control} subject={profile} />
        </Section>
      ))}
      {blockedAction && (
        <DiscardSheet
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </ScrollScreen>
  );
}
