import { Button, Sheet, useSheetRef, useToast } from '../../components';
import { useTranslation } from '../../i18n';
import { useSession } from '../auth';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sheetRef, dismissSheet } = useSheetRef();
  const { displayName, phone = '' } = useSession().user;
  const form = useProfileForm({ displayName, phone }, () => {
    dismissSheet();
    showToast(t('profile.saved'));
  });

  return (
    <Sheet
      ref={sheetRef}
      isVisible
      isDirty={form.isDirty}
      onClose={onClose}
      title={t('profile.edit')}
      footer={<Button label={t('common.save')} isBusy={form.isSaving} onPress={form.saveProfile} />}
    >
      <ProfileFields form={form} />
    </Sheet>
  );
}
