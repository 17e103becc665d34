import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';

export function TurnNumber({ number }: { number: number }) {
  return (
    <View style={styles.container}>
      <Text variant="subheading" color="brand" align="center" maxFontSizeMultiplier={1.4}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minWidth: 24 },
});
