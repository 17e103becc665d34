import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedNumber } from '../../components';
import { gradients } from '../../theme';

/** Light status bar icons. A violet backdrop keeps them legible once the hero has moved. */
export function HomeStatusBar({ isScrolled }: { isScrolled: boolean }) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedNumber(isScrolled ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.backdrop, { height: insets.top }, fadeStyle]}>
      {isFocused && <StatusBar style="light" />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, width: '100%', backgroundColor: gradients.hero[0] },
});
