import { StyleSheet } from 'react-native';
import { useWatch } from 'react-hook-form';

import { Avatar, Button, Column, RoundRing, Screen, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { ProfileFields } from '../profile/ProfileFields';
import { useProfileForm } from '../profile/useProfileForm';
import { toAddressFields } from './address';
import { useSession } from './SessionProvider';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { user, signOut } = useSession();
  const form = useProfileForm({
    displayName: '',
    phone: user.phone ?? toAddressFields(user.address).phone ?? '',
  });
  const displayName = useWatch({ control: form.control, name: 'displayName' });

  return (
    <Screen
      title={t('auth.setup.title')}
      onBack={() => void signOut()}
      gap="lg"
      footer={
        <Button label={t('common.continue')} isBusy={form.isSaving} onPress={form.saveProfile} />
      }
    >
      <Column gap="lg" align="center" style={styles.introduction}>
        <RoundRing size={112} roundCount={8} ownRounds={[1]}>
          <Avatar name={displayName} size={72} colorIndex={0} />
        </RoundRing>
        <Text variant="title" align="center" role="heading">
          {t('auth.setup.heading')}
        </Text>
      </Column>
      <ProfileFields form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
