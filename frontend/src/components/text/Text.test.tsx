import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/render';
import { fontFamilies } from '../../theme';
import { Text } from './Text';

describe('Text', () => {
  it('sets an Urdu name in Nastaliq in the English interface', () => {
    renderWithProviders(<Text>نسرین</Text>);

    expect(screen.getByText('نسرین')).toHaveStyle({
      fontFamily: fontFamilies.urdu.regular,
      writingDirection: 'ltr',
    });
  });

  it('sets a Latin name in Jakarta in the Urdu interface', () => {
    renderWithProviders(<Text>Nasreen</Text>, { locale: 'ur' });

    expect(screen.getByText('Nasreen')).toHaveStyle({
      fontFamily: fontFamilies.latin.regular,
      writingDirection: 'rtl',
    });
  });

  it('sets the digits of an Urdu sentence in Jakarta', () => {
    renderWithProviders(<Text>باری 12</Text>, { locale: 'ur' });

    expect(screen.getByText('12')).toHaveStyle({ fontFamily: fontFamilies.latin.regular });
  });

  it('spaces the letters of a Latin label only', () => {
    renderWithProviders(
      <>
        <Text variant="label">Pot</Text>
        <Text variant="label">کل رقم</Text>
      </>,
    );

    expect(screen.getByText('Pot')).toHaveStyle({ letterSpacing: 0.7 });
    expect(screen.getByText('کل رقم')).not.toHaveStyle({ letterSpacing: 0.7 });
  });
});
