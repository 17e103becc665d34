import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { gradients } from '../../theme';

interface GradientFillProps {
  name: keyof typeof gradients;
  style?: StyleProp<ViewStyle>;
}

/** A diagonal gradient behind its siblings. */
export function GradientFill({ name, style }: GradientFillProps) {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
