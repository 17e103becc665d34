import { Avatar, Column, Row, Text } from '../../components';
import type { MemberProps } from './types';
import { useMemberLabel } from './useMemberLabel';

/** The first row of a hero card about one member. */
export function MemberHeading({ committee, membership }: MemberProps) {
  const label = useMemberLabel(membership);
  return (
    <Row gap="md">
      <Avatar name={membership.displayName} size={52} />
      <Column fill gap="xxs">
        <Text variant="label" numberOfLines={1}>
          {committee.name}
        </Text>
        <Text variant="heading" role="heading">
          {label}
        </Text>
      </Column>
    </Row>
  );
}
