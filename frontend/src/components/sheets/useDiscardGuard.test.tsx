import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/render';
import { Button } from '../buttons/Button';
import { Screen } from '../screen/Screen';
import { useDiscardGuard } from './useDiscardGuard';

function FormScreen({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const { discardSheet, allowLeave } = useDiscardGuard(isDirty);
  return (
    <Screen title="Form">
      <Button
        label="Save"
        onPress={() => {
          allowLeave();
          navigation.goBack();
        }}
      />
      {discardSheet}
    </Screen>
  );
}

describe('useDiscardGuard', () => {
  it.each([
    ['leaves an untouched form', false, ['Back'], 'Tabs'],
    ['stays when the user keeps editing', true, ['Back', 'Keep editing'], 'CreateCommittee'],
    ['leaves when the user discards', true, ['Back', 'Discard'], 'Tabs'],
    ['leaves after a save', true, ['Save'], 'Tabs'],
  ])('%s', (_name, isDirty, buttonNames, expectedRoute) => {
    const { getCurrentRoute } = renderScreen('CreateCommittee', () => (
      <FormScreen isDirty={isDirty} />
    ));

    for (const name of buttonNames) fireEvent.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()?.name).toBe(expectedRoute);
  });
});
