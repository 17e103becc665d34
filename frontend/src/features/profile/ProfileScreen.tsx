import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  SegmentedControl,
} from '../../components';
import { LOCALES, useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useSession } from '../auth';
import { PermissionNotice } from '../reminders/PermissionNotice';
import { DeleteAccountRow } from './DeleteAccountRow';
import { NotificationSwitch } from './NotificationSwitch';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen() {
  const { t, locale, setLocale } = useTranslation();
  const { user } = useSession();
  const navigation = useAppNavigation();

  return (
    <Screen title={t('common.tabs.profile')} leading="none">
      <ProfileCard />
      <SectionLabel title={t('profile.language')} />
      <SegmentedControl
        label={t('profile.language')}
        isLabelHidden
        options={LOCALES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
        value={locale}
        onChange={setLocale}
      />
      <SectionLabel title={t('profile.settings')} />
      {user.notificationsEnabled && <PermissionNotice />}
      <ListGroup>
        <NotificationSwitch />
        <ListRow
          leading={<IconTile icon={ShieldCheck} />}
          title={t('profile.privacy.title')}
          subtitle={t('profile.privacy.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <SectionLabel title={t('profile.account')} />
      <ListGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
