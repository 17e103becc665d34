import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from './components';
import { ErrorBoundary } from './ErrorBoundary';
import { renderWithProviders } from './testing';

test('a render error offers a restart that mounts the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Restarted</Text>;
  }
  renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('Restarted')).toBeOnTheScreen();
});
