import { Column } from '../layout/Flex';
import { Text } from '../text/Text';

export interface ControlLabelProps {
  label: string;
  description?: string;
}

/** The text beside a switch, a checkbox or an option. */
export function ControlLabel({ label, description }: ControlLabelProps) {
  return (
    <Column fill gap="xxs">
      <Text variant="bodyStrong">{label}</Text>
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
    </Column>
  );
}
