import Pencil from 'lucide-react-native/icons/pencil';

import { Avatar, Column, HeroCard, IconButton, Row, Text, useSheet } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useSession } from '../auth';
import { toAddressFields } from '../auth/address';
import { EditProfileSheet } from './EditProfileSheet';

export function ProfileCard() {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { displayName, address, phone } = useSession().user;
  const editSheet = useSheet();

  return (
    <>
      <HeroCard>
        <Row gap="md">
          <Avatar name={displayName} size={56} />
          <Column fill gap="xxs">
            <Text variant="heading">{displayName}</Text>
            <Text variant="caption" color="textMuted">
              {toAddressFields(address).email ?? formatPhone(address)}
            </Text>
            {phone && phone !== address ? (
              <Text variant="caption" color="textMuted">
                {formatPhone(phone)}
              </Text>
            ) : null}
          </Column>
          <IconButton
            icon={Pencil}
            label={t('profile.edit')}
            variant="tinted"
            onPress={editSheet.open}
          />
        </Row>
      </HeroCard>
      {editSheet.props.isVisible && <EditProfileSheet onClose={editSheet.close} />}
    </>
  );
}
