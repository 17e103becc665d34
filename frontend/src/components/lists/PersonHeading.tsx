import type { ReactNode } from 'react';

import { Avatar } from '../graphics/Avatar';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';

interface PersonHeadingProps {
  name: string;
  /** A small uppercase line above the name. */
  label: string;
  /** Ends the label's line, which leaves the name the full width. */
  accessory?: ReactNode;
}

/** The person whom a HeroCard is about. */
export function PersonHeading({ name, label, accessory }: PersonHeadingProps) {
  return (
    <Row gap="md">
      <Avatar name={name} size={48} />
      <Column fill>
        <Row justify="space-between">
          <Text variant="label">{label}</Text>
          {accessory}
        </Row>
        <Text variant="heading">{name}</Text>
      </Column>
    </Row>
  );
}
