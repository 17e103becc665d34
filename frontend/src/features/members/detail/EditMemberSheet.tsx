import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  Button,
  ErrorNotice,
  FormPhoneField,
  FormTextField,
  Sheet,
  useSheetRef,
} from '../../../components';
import { useFieldSchemas, useTranslation } from '../../../i18n';
import { useUpdateMembershipMutation } from '../queries';
import type { MemberSheetProps } from '../types';
import { useSuccessFeedback } from '../useSuccessFeedback';

export function EditMemberSheet({ membership, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { sheetRef, dismissSheet } = useSheetRef();
  const fields = useFieldSchemas();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: {
      displayName: membership.displayName,
      contactPhone: membership.contactPhone ?? '',
    },
    resolver: zodResolver(
      z.object({ displayName: fields.displayName(), contactPhone: fields.optionalPhone() }),
    ),
  });
  const { mutate, isPending, error } = useUpdateMembershipMutation(membership, {
    onSuccess: useSuccessFeedback(t('members.actions.edit.done'), dismissSheet),
  });

  return (
    <Sheet
      ref={sheetRef}
      isVisible
      title={t('members.actions.edit.label')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common.save')}
            isBusy={isPending}
            onPress={handleSubmit((values) => mutate(values))}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('members.actions.edit.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('contactPhone')}
      />
      <FormPhoneField
        control={control}
        name="contactPhone"
        label={t('members.actions.edit.phone')}
        hint={t('members.actions.edit.hint')}
        autoComplete="off"
      />
    </Sheet>
  );
}
