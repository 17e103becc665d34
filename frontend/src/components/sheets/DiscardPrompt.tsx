import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Flex';

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Replaces a sheet's footer to ask before unsaved input is lost. */
export function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="danger"
        title={t('components.discard.title')}
        message={t('components.discard.message')}
      />
      <Row wrap>
        <Button
          style={styles.button}
          label={t('components.discard.confirm')}
          variant="dangerOutline"
          onPress={onDiscard}
        />
        <Button style={styles.button} label={t('components.discard.cancel')} onPress={onCancel} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
