import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../../theme';
import { LinkButton } from '../buttons/LinkButton';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Column, Row } from '../layout/Flex';
import { useIsCompact } from '../layout/useIsCompact';
import { Text } from '../text/Text';
import { useAnnouncement } from './useAnnouncement';

export const toneIcons: Record<Tone, IconComponent> = {
  brand: Info,
  info: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  /** A `danger` notice is announced by screen readers. */
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'brand',
  icon = toneIcons[tone],
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} />
      <Column fill>
        <Column accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
          {title ? (
            <Text variant="captionStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        </Column>
        {action && isCompact && (
          <LinkButton {...action} color={tone} hasChevron style={styles.stackedAction} />
        )}
      </Column>
      {action && !isCompact && <LinkButton {...action} color={tone} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radius.field },
  text: { paddingVertical: 10 },
  action: { maxWidth: '40%' },
  stackedAction: { alignSelf: 'flex-start', marginTop: -10 },
});
