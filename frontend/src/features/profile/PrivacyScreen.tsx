import Camera from 'lucide-react-native/icons/camera';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';

import { Card, Column, HeroCard, IconTile, Row, Screen, Text } from '../../components';
import { useTranslation } from '../../i18n';

const SECTIONS = [
  { name: 'account', icon: UserRound },
  { name: 'committees', icon: UsersRound },
  { name: 'proofs', icon: Camera },
  { name: 'device', icon: Smartphone },
  { name: 'server', icon: Server },
  { name: 'deletion', icon: UserRoundX },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.privacy.title')}>
      <HeroCard>
        <Row gap="md">
          <IconTile icon={ShieldCheck} size={52} />
          <Column fill>
            <Text variant="heading">{t('auth.signIn.assurance')}</Text>
          </Column>
        </Row>
      </HeroCard>
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap="md">
            <IconTile icon={icon} size={36} />
            <Text variant="subheading" role="heading">
              {t(`profile.privacy.${name}.title`)}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {t(`profile.privacy.${name}.body`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
