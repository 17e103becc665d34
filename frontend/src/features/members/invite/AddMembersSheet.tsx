import { StyleSheet } from 'react-native';

import type { CommitteeDetail } from '../../../api';
import {
  Badge,
  Button,
  ErrorNotice,
  Row,
  Sheet,
  TextField,
  useSheetRef,
  type SheetProps,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { countOpenSlots } from '../../committees/selectors';
import { useAddMembersForm } from './useAddMembersForm';

interface AddMembersSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  committee: CommitteeDetail;
}

/** Stays mounted while closed, so that the typed names survive closing it. */
export function AddMembersSheet({ committee, ...sheetProps }: AddMembersSheetProps) {
  const { t } = useTranslation();
  const { sheetRef, dismissSheet } = useSheetRef();
  const form = useAddMembersForm(committee, dismissSheet);
  const count = Math.max(form.names.length, 1);

  return (
    <Sheet
      {...sheetProps}
      ref={sheetRef}
      title={t('members.add.title')}
      footer={
        <>
          <ErrorNotice error={form.requestError} />
          <Button
            label={
              form.isSaving && count > 1
                ? t('members.add.progress', { number: form.savingIndex + 1, total: count })
                : t('members.add.submit', { count })
            }
            isBusy={form.isSaving}
            onPress={form.submitNames}
          />
        </>
      }
    >
      <TextField
        label={t('members.add.label')}
        placeholder={t('members.add.placeholder')}
        hint={t('members.add.hint', { count: countOpenSlots(committee) })}
        error={form.validationError}
        value={form.text}
        onChange={form.setText}
        disabled={form.isSaving}
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        style={styles.input}
      />
      <Row wrap gap="xs">
        {form.names.map((name, index) => (
          <Badge key={index} label={name} tone="brand" />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 132 },
});
