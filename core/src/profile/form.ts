import {z} from 'zod';
import {nameSchema} from '../contract/schemas';
import type {CalendarDate} from '../time';
import type {Member} from './contract';
import {
  convertEmptyToNull,
  fitnessGoalSchema,
  phoneSchema,
  validateBirthDate,
} from './fields';

export const PROFILE_FIELDS = [
  'name',
  'phone',
  'birthDate',
  'fitnessGoal',
] as const;

type ProfileField = (typeof PROFILE_FIELDS)[number];

export type Profile = Pick<Member, ProfileField>;
export type ProfileForm = Record<ProfileField, string>;

export const buildProfileForm = (profile: Profile): ProfileForm => ({
  name: profile.name,
  phone: profile.phone ?? '',
  birthDate: profile.birthDate ?? '',
  fitnessGoal: profile.fitnessGoal ?? '',
});

export const createProfileFormSchema = (
  today: CalendarDate,
): z.ZodType<Profile, ProfileForm> =>
  z.object({
    name: nameSchema,
    phone: phoneSchema,
    birthDate: z
      .string()
      .superRefine((text, context) => {
        const message = text && validateBirthDate(text, today);
        if (message) {
          context.addIssue(message);
        }
      })
      .transform(convertEmptyToNull),
    fitnessGoal: fitnessGoalSchema,
  });
