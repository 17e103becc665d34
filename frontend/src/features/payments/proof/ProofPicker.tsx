import Crop from 'lucide-react-native/icons/crop';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  Field,
  Notice,
  Row,
  Text,
  useIsCompact,
  useSheet,
  type ControlProps,
  type FieldProps,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import type { PickedImage } from '../../../services';
import { spacing } from '../../../theme';
import { CropModal } from './crop/CropModal';
import { ImageSourceCard } from './ImageSourceCard';
import { LocalProofImage } from './LocalProofImage';
import { useProofSelection } from './useProofSelection';

interface ProofPickerProps extends FieldProps, ControlProps<PickedImage | null> {
  /** Labels the button that clears the field Remove instead of Change. */
  isOptional?: boolean;
}

/** A form field whose value is a cropped, compressed image from the camera or the gallery. */
export function ProofPicker({
  value,
  onChange,
  disabled,
  isOptional,
  ...fieldProps
}: ProofPickerProps) {
  const { t } = useTranslation();
  const { selection, failure, deniedSource, isBusy, pickImage, applyEdit } = useProofSelection(
    value,
    onChange,
  );
  const cropModal = useSheet();

  return (
    <Field {...fieldProps}>
      {value ? (
        <SelectedImageCard
          uri={value.uri}
          disabled={disabled}
          isOptional={isOptional}
          onCrop={cropModal.open}
          onClear={() => onChange(null)}
        />
      ) : (
        <ImageSourceCard
          isBusy={isBusy}
          isInvalid={Boolean(fieldProps.error)}
          deniedSource={deniedSource}
          onPick={pickImage}
          onRestore={selection ? () => onChange(selection.output) : undefined}
        />
      )}
      {failure && <Notice tone="danger" message={t(`payments.picker.${failure}`)} />}
      {selection && cropModal.props.isVisible && (
        <CropModal
          image={selection.unedited}
          initialEdit={selection.edit}
          isBusy={isBusy}
          onConfirm={(edit) => void applyEdit(edit).then(cropModal.close)}
          onClose={cropModal.close}
        />
      )}
    </Field>
  );
}

interface SelectedImageCardProps extends Pick<ProofPickerProps, 'disabled' | 'isOptional'> {
  uri: string;
  onCrop: () => void;
  onClear: () => void;
}

function SelectedImageCard({ uri, disabled, isOptional, onCrop, onClear }: SelectedImageCardProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    disabled,
    style: isCompact && styles.wideButton,
  } as const;
  const buttons = (
    <Row wrap style={styles.buttons}>
      <Button {...buttonProps} label={t('payments.picker.crop')} icon={Crop} onPress={onCrop} />
      <Button
        {...buttonProps}
        label={t(isOptional ? 'payments.picker.remove' : 'payments.picker.change')}
        icon={isOptional ? X : ImageIcon}
        onPress={onClear}
      />
    </Row>
  );

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <LocalProofImage uri={uri} width={isCompact ? 72 : 96} />
        <Column fill gap="xs">
          <Text variant="caption" color="textMuted">
            {t('payments.picker.privacy')}
          </Text>
          {!isCompact && buttons}
        </Column>
      </Row>
      {isCompact && buttons}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  buttons: { rowGap: 0 },
  wideButton: { flexGrow: 1 },
});
