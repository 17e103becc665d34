import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet } from 'react-native';

import { isApiError, useErrorMessage } from '../../../api';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  playHaptic,
  Row,
  Screen,
  SkeletonList,
  useSheet,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { CodeField } from './CodeField';
import { InvitePreviewCard } from './InvitePreviewCard';
import { useInvitePreviewQuery, useJoinCommitteeMutation } from './queries';
import type { SentRequest } from './RequestStatus';
import { ScannerSheet } from './ScannerSheet';
import { useCodeInput } from './useCodeInput';

interface JoinFormProps {
  initialText: string;
  onRequested: (request: SentRequest) => void;
}

export function JoinForm({ initialText, onRequested }: JoinFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const scanner = useSheet();
  const input = useCodeInput(initialText);
  const previewQuery = useInvitePreviewQuery(input.code);
  const joinMutation = useJoinCommitteeMutation();
  const { data: preview, error: lookupError } = previewQuery;
  const isCodeRefused = isApiError(lookupError) && !lookupError.isTransient;
  const isEnteringCode = !preview && !previewQuery.isLoading;

  function submitCode() {
    if (!input.code) return input.markSubmitted();
    if (!preview) return previewQuery.refetch();
    joinMutation.mutate(input.code, {
      onSuccess: (membership) => {
        playHaptic('success');
        onRequested({ membership, preview });
      },
    });
  }

  async function pasteText() {
    input.changeText(await getStringAsync());
    input.markSubmitted();
  }

  const lookupLabel = t(lookupError && !isCodeRefused ? 'common.retry' : 'members.join.find');

  return (
    <Screen
      title={t('members.join.title')}
      leading="close"
      footer={
        <>
          {joinMutation.variables === input.code && <ErrorNotice error={joinMutation.error} />}
          <Button
            label={preview ? t('members.join.submit') : lookupLabel}
            isBusy={previewQuery.isLoading || joinMutation.isPending}
            onPress={submitCode}
          />
        </>
      }
    >
      {isEnteringCode && (
        <EmptyState
          icon={Ticket}
          title={t('members.join.heading')}
          message={t('members.join.instructions')}
        />
      )}
      <CodeField
        value={input.text}
        onChange={input.changeText}
        onSubmit={input.markSubmitted}
        error={isCodeRefused ? getErrorMessage(lookupError) : input.error}
      />
      {previewQuery.isLoading && <SkeletonList hasHero rowCount={0} />}
      {preview && (
        <>
          <InvitePreviewCard preview={preview} />
          <Notice
            message={
              preview.slotName
                ? t('members.join.claimNotice', { slotName: preview.slotName })
                : t('members.join.approvalNotice')
            }
          />
        </>
      )}
      {isEnteringCode && (
        <>
          <Row wrap>
            <Button
              label={t('members.join.paste')}
              icon={ClipboardPaste}
              variant="secondary"
              size="medium"
              onPress={pasteText}
              style={styles.shortcut}
            />
            <Button
              label={t('members.scan.title')}
              icon={ScanLine}
              variant="secondary"
              size="medium"
              onPress={scanner.open}
              style={styles.shortcut}
            />
          </Row>
          {!isCodeRefused && <ErrorNotice error={lookupError} />}
        </>
      )}
      <ScannerSheet {...scanner.props} onScan={input.changeText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1 },
});
