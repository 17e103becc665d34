import Svg, { Circle } from 'react-native-svg';

import { useTranslation } from '../../i18n';
import { useTheme } from '../../theme';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';
import { getCirclePoint } from './circleGeometry';

const MARK_SIZE = 34;
const DOT_RADII = [5.2, 2.6, 2.9, 3.3, 3.6, 4];
const DOT_CIRCLE = { center: MARK_SIZE / 2, radius: 11 };

function LogoMark() {
  const { colors } = useTheme();
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE}>
      {DOT_RADII.map((dotRadius, index) => {
        const { x, y } = getCirclePoint(DOT_CIRCLE, index / DOT_RADII.length);
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={dotRadius}
            fill={index === 0 ? colors.logoGold : colors.progress}
          />
        );
      })}
    </Svg>
  );
}

export function Logo() {
  const { t } = useTranslation();
  return (
    <Row>
      <LogoMark />
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}
