import { Column, ErrorNotice, FormPhoneField, FormTextField } from '../../components';
import { useTranslation } from '../../i18n';
import type { useProfileForm } from './useProfileForm';

export function ProfileFields({ form }: { form: ReturnType<typeof useProfileForm> }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.form.name')}
        hint={t('profile.form.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormPhoneField
        control={form.control}
        name="phone"
        label={t('profile.form.phone')}
        hint={t('profile.form.phoneHint')}
      />
      <ErrorNotice error={form.error} />
    </Column>
  );
}
