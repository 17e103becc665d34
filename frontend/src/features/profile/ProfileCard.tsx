import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';

import {
  Avatar,
  Column,
  Divider,
  HeroCard,
  Icon,
  IconButton,
  Row,
  Text,
  useSheet,
  type IconComponent,
} from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useSession } from '../auth';
import { toAddressFields } from '../auth/address';
import { EditProfileSheet } from './EditProfileSheet';

export function ProfileCard() {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { displayName, address, phone } = useSession().user;
  const { email } = toAddressFields(address);
  const editSheet = useSheet();

  return (
    <>
      <HeroCard>
        <Row gap="md">
          <Avatar name={displayName} size={56} />
          <Column fill>
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {displayName}
            </Text>
          </Column>
          <IconButton
            icon={Pencil}
            label={t('profile.edit')}
            variant="tinted"
            onPress={editSheet.open}
          />
        </Row>
        <Divider />
        <Column gap="sm">
          {email ? (
            <ContactLine icon={Mail} text={email} />
          ) : (
            <ContactLine icon={Smartphone} text={formatPhone(address)} />
          )}
          {phone && phone !== address ? (
            <ContactLine icon={Phone} text={formatPhone(phone)} />
          ) : null}
        </Column>
      </HeroCard>
      {editSheet.props.isVisible && <EditProfileSheet onClose={editSheet.close} />}
    </>
  );
}

function ContactLine({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row>
      <Icon icon={icon} color="textMuted" size={16} />
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </Row>
  );
}
