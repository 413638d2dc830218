import {
  buildProfileForm,
  createProfileFormSchema,
  type Profile,
  PROFILE_FIELDS,
  type ProfileForm,
} from '@chalkspot/core/profile/form';
import type {CalendarDate} from '@chalkspot/core/time';
import {zodResolver} from '@hookform/resolvers/zod';
import {type Control, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../contexts/ToastContext';
import {useMember, useUpdateMember} from '../../queries/profile';

interface ProfileFormState {
  control: Control<ProfileForm, unknown, Profile>;
  hasChanges: boolean;
  saveProfile(): Promise<void>;
}

export const useProfileForm = (today: CalendarDate): ProfileFormState => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {mutateAsync} = useUpdateMember();
  const {control, handleSubmit, getValues, resetField, formState} = useForm({
    resolver: zodResolver(createProfileFormSchema(today)),
    values: buildProfileForm(useMember()),
    resetOptions: {keepDirtyValues: true},
  });
  const changedFields = PROFILE_FIELDS.filter(
    field => formState.dirtyFields[field],
  );

  // Only changed fields are sent, so that an untouched name still follows the back office.
  const saveProfile = handleSubmit(async profile => {
    const submittedForm = getValues();
    const member = await mutateAsync({
      body: Object.fromEntries(
        changedFields.map(field => [field, profile[field]]),
      ),
    });
    const savedForm = buildProfileForm(member);
    for (const field of changedFields) {
      // A field that was edited during the request keeps its newer text.
      if (getValues(field) === submittedForm[field]) {
        resetField(field, {defaultValue: savedForm[field]});
      }
    }
    showToast({tone: 'good', message: t('profile.saved')});
  });

  return {control, hasChanges: changedFields.length > 0, saveProfile};
};
