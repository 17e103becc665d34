import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { useFieldSchemas } from '../../i18n';
import { useUpdateProfileMutation } from '../auth';

/** The name and phone form of the profile step and of Profile. */
export function useProfileForm(
  defaultValues: { displayName: string; phone: string },
  onSaved?: () => void,
) {
  const schemas = useFieldSchemas();
  const updateProfile = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(
      z.object({ displayName: schemas.displayName(), phone: schemas.optionalPhone() }),
    ),
  });

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: updateProfile.isPending,
    error: updateProfile.error,
    saveProfile: handleSubmit((values) => updateProfile.mutate(values, { onSuccess: onSaved })),
  };
}
