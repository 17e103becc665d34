import type { InvitePreview } from '../../../api';
import { Amount, Avatar, Column, Divider, HeroCard, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';

export function InvitePreviewCard({ preview }: { preview: InvitePreview }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text variant="title" role="heading">
        {preview.name}
      </Text>
      <Column>
        <Text variant="label">
          {t('members.join.youPay', { frequency: t(`common.frequency.${preview.frequency}`) })}
        </Text>
        <Amount amountMinor={preview.contributionMinor} currency={preview.currency} />
      </Column>
      <Divider />
      <Row gap="md">
        <Avatar name={preview.adminName} />
        <Column fill>
          <Text variant="label">{t('common.role.admin')}</Text>
          <Text variant="bodyStrong">{preview.adminName}</Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
