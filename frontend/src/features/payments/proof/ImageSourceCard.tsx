import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  Card,
  Column,
  IconTile,
  LinkButton,
  Notice,
  Row,
  Text,
  useAnnouncement,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices, type ImageSource } from '../../../services';
import { createStyles, spacing, useTheme } from '../../../theme';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: ImageIcon },
] as const;

interface ImageSourceCardProps {
  isBusy: boolean;
  isInvalid: boolean;
  deniedSource?: ImageSource;
  onPick: (source: ImageSource) => void;
  /** Set when there is an earlier image to go back to. */
  onRestore?: () => void;
}

/** The picker while it has no image. */
export function ImageSourceCard({
  isBusy,
  isInvalid,
  deniedSource,
  onPick,
  onRestore,
}: ImageSourceCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();

  if (isBusy) {
    return (
      <Card aria-busy style={styles.card}>
        <ActivityIndicator aria-hidden color={colors.brand} />
        <Text variant="caption" color="textMuted" align="center">
          {t('payments.picker.preparing')}
        </Text>
      </Card>
    );
  }

  return (
    <Card style={[styles.card, isInvalid && styles.invalid]}>
      {deniedSource ? <PermissionNotice source={deniedSource} /> : <PickerPrompt />}
      <Row wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            label={t(`payments.picker.${source}`)}
            icon={icon}
            variant="secondary"
            size="medium"
            onPress={() => onPick(source)}
            style={styles.button}
          />
        ))}
      </Row>
      {onRestore && (
        <LinkButton label={t('payments.picker.restore')} onPress={onRestore} style={styles.link} />
      )}
    </Card>
  );
}

function PickerPrompt() {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <IconTile icon={ReceiptText} />
      <Column fill>
        <Text variant="bodyStrong">{t('payments.picker.title')}</Text>
        <Text variant="caption" color="textMuted">
          {t('payments.picker.hint')}
        </Text>
      </Column>
    </Row>
  );
}

function PermissionNotice({ source }: { source: ImageSource }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const message = t(`payments.picker.${source}Denied`);
  useAnnouncement(message);
  return (
    <>
      <Notice tone="warning" message={message} />
      <LinkButton
        label={t('payments.picker.openSettings')}
        hasChevron
        onPress={() => void systemSettings.openSettings()}
        style={styles.link}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: 136,
    justifyContent: 'center',
    padding: spacing.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brandOutline,
  },
  invalid: { borderColor: colors.danger },
  button: { flexGrow: 1 },
  link: { marginVertical: -spacing.sm },
}));
