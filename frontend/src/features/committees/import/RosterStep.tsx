import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { StyleSheet } from 'react-native';

import { Button, Column, ListGroup, SectionLabel, TextField } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useSession } from '../../auth';
import { useImportContext } from './importForm';
import { parseRoster } from './parseRoster';
import { RosterRow } from './RosterRow';
import { remapArrears, remapOwnRounds, toggleOwnRound } from './rosterSelection';

export function RosterStep() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { values, names, errors, setValue } = useImportContext();
  const { ownRounds } = values;

  function updateRoster(rosterText: string) {
    const nextNames = parseRoster(rosterText);
    setValue('rosterText', rosterText, { shouldDirty: true });
    setValue('slotCount', nextNames.length);
    setValue('currentRound', Math.max(1, Math.min(values.currentRound, nextNames.length)));
    setValue('ownRounds', remapOwnRounds(ownRounds, names, nextNames, user.displayName));
    setValue('unpaidContributions', remapArrears(values.unpaidContributions, names, nextNames));
  }

  return (
    <>
      <TextField
        multiline
        label={t('committees.import.roster')}
        placeholder={t('committees.import.rosterPlaceholder')}
        hint={t('committees.import.rosterHint')}
        autoCapitalize="words"
        autoCorrect={false}
        value={values.rosterText}
        error={errors.rosterText?.message}
        onChange={updateRoster}
        style={styles.input}
      />
      {names.length === 0 ? (
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('committees.import.paste')}
          onPress={async () => updateRoster(await getStringAsync())}
        />
      ) : (
        <Column gap="md">
          <SectionLabel
            title={t(
              ownRounds.length > 0
                ? 'committees.import.rosterMarked'
                : 'committees.import.rosterUnmarked',
              { count: names.length },
            )}
          />
          <ListGroup>
            {names.map((name, index) => (
              <RosterRow
                key={index}
                name={name}
                payoutRound={index + 1}
                ownRounds={ownRounds}
                onPress={() => setValue('ownRounds', toggleOwnRound(ownRounds, index + 1, names))}
              />
            ))}
          </ListGroup>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 168 },
});
