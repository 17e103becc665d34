import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/render';
import { fontFamilies } from '../../theme';
import { FontScaleContext } from './FontScaleProvider';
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

  it('limits the line height together with the enlarged font size', () => {
    renderWithProviders(
      <FontScaleContext value={2}>
        <Text fontSize={10} maxFontSizeMultiplier={1.5}>
          باری
        </Text>
      </FontScaleContext>,
    );

    expect(screen.getByText('باری')).toHaveStyle({ fontSize: 15, lineHeight: 33 });
    expect(screen.getByText('باری')).toHaveProp('allowFontScaling', false);
  });

  it('enlarges a heading less than body text', () => {
    renderWithProviders(
      <FontScaleContext value={2}>
        <Text variant="headline">Salaam</Text>
        <Text>Pot</Text>
      </FontScaleContext>,
    );

    expect(screen.getByText('Salaam')).toHaveStyle({ fontSize: 34 });
    expect(screen.getByText('Pot')).toHaveStyle({ fontSize: 32 });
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
