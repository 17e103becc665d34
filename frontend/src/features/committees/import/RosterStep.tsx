import { getStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Column,
  ListGroup,
  Notice,
  SectionLabel,
  Text,
  TextField,
  Touchable,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { sizes, spacing } from '../../../theme';
import { useSession } from '../../auth';
import { useImportContext } from './importForm';
import { parseRoster } from './parseRoster';
import { findOwnRound, remapArrears, remapRound } from './rosterSelection';

export function RosterStep() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { values, names, errors, setValue } = useImportContext();

  function updateRoster(rosterText: string) {
    const nextNames = parseRoster(rosterText);
    setValue('rosterText', rosterText, { shouldDirty: true });
    setValue('slotCount', nextNames.length);
    setValue('currentRound', Math.max(1, Math.min(values.currentRound, nextNames.length)));
    setValue(
      'ownPayoutRound',
      remapRound(values.ownPayoutRound, names, nextNames) ||
        findOwnRound(nextNames, user.displayName),
    );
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
          <SectionLabel title={t('committees.import.rosterPreview', { count: names.length })} />
          {errors.ownPayoutRound?.message && (
            <Notice tone="danger" message={errors.ownPayoutRound.message} />
          )}
          <View role="radiogroup">
            <ListGroup>
              {names.map((name, index) => (
                <RosterRow
                  key={index}
                  name={name}
                  payoutRound={index + 1}
                  isOwn={values.ownPayoutRound === index + 1}
                  onPress={() => setValue('ownPayoutRound', index + 1)}
                />
              ))}
            </ListGroup>
          </View>
        </Column>
      )}
    </>
  );
}

type RosterRowProps = { name: string; payoutRound: number; isOwn: boolean; onPress: () => void };

function RosterRow({ name, payoutRound, isOwn, onPress }: RosterRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isOwn}
      aria-label={t('committees.import.slot', { number: payoutRound, name })}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="subheading" color="brand" align="center" style={styles.number}>
        {payoutRound}
      </Text>
      <Avatar name={name} size={34} />
      <Column fill>
        <Text variant="bodyStrong">{name}</Text>
      </Column>
      {isOwn && <Badge tone="brand" icon={Check} label={t('committees.import.you')} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  input: { height: 168 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  number: { minWidth: 22, flexShrink: 0 },
});
