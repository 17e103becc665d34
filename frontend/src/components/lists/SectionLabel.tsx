import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { LinkButton } from '../buttons/LinkButton';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';

interface SectionLabelProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** Adds the spacing that a Screen's gap would give, for use in a virtualized list. */
  isInList?: boolean;
}

export function SectionLabel({ title, action, isInList }: SectionLabelProps) {
  return (
    <Row justify="space-between" style={isInList ? styles.inList : styles.inScreen}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      {action && <LinkButton {...action} hasChevron />}
    </Row>
  );
}

const styles = StyleSheet.create({
  inScreen: { marginTop: spacing.xs, marginBottom: -spacing.xxs },
  inList: { minHeight: 44, paddingTop: spacing.xs },
});
