import {
  aboutSchema,
  basicsSchema,
  creatorSchema,
  faithSchema,
  genderSchema,
  marriageSchema,
  waliInvitationSchema,
} from '@rifqa/rules';
import { lazy, object } from 'yup';
import {
  AboutFields,
  BasicsFields,
  FaithFields,
  MarriageFields,
  photoListSchema,
} from '../profile';
import { hasWali } from './answers';
import { CreatorActions, CreatorStep, GenderStep } from './components/CreatorSteps';
import { LocationActions, LocationStep } from './components/LocationStep';
import { PhotosStep } from './components/PhotosStep';
import { PreviewStep } from './components/PreviewStep';
import { WaliActions, WaliStep } from './components/WaliStep';

const waliStepSchema = object({
  wali: lazy(wali => (hasWali(wali) ? waliInvitationSchema : object())),
});

/** `Actions` replaces the Continue button of a step. */
export const STEPS = {
  creator: { schema: creatorSchema, Content: CreatorStep, Actions: CreatorActions },
  gender: { schema: genderSchema, Content: GenderStep, Actions: () => null },
  photos: { schema: photoListSchema, Content: PhotosStep },
  basics: { schema: basicsSchema, Content: BasicsFields },
  faith: { schema: faithSchema, Content: FaithFields },
  marriage: { schema: marriageSchema, Content: MarriageFields },
  about: { schema: aboutSchema, Content: AboutFields },
  wali: { schema: waliStepSchema, Content: WaliStep, Actions: WaliActions },
  location: { schema: object(), Content: LocationStep, Actions: LocationActions },
  preview: { schema: object(), Content: PreviewStep },
};
