import { useTheme, type Tone } from '../../theme';
import { Column } from '../layout/Flex';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** An icon on a tinted square or circle, usually at the start of a row. */
export function IconTile({ icon, tone = 'brand', size = 44, isRound }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.3),
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon icon={icon} color={tone} size={Math.round(size * 0.46)} />
    </Column>
  );
}
