import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../api';
import { renderWithProviders } from '../../testing/render';
import { Text } from '../text/Text';
import { QueryView } from './QueryView';

const timeout = new ApiError({ code: 'timeout', message: 'timeout' });

function renderQuery({
  data,
  error,
  isOnline,
}: {
  data?: string;
  error?: Error;
  isOnline?: boolean;
}) {
  const refetch = jest.fn();
  renderWithProviders(
    <QueryView query={{ data, error, refetch }}>{(text) => <Text>{text}</Text>}</QueryView>,
    { isOnline },
  );
  return refetch;
}

describe('QueryView', () => {
  it('shows a skeleton while loading', () => {
    renderQuery({});

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('explains a failure and retries on request', () => {
    const refetch = renderQuery({ error: timeout });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('says that uncached content needs a connection', () => {
    renderQuery({ error: timeout, isOnline: false });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('keeps cached data when a refetch fails', () => {
    renderQuery({ data: 'Family Committee', error: timeout });

    expect(screen.getByText('Family Committee')).toBeOnTheScreen();
  });
});
