import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation, type Locale } from '../../frontend/src/i18n';
import { createEmitter } from '../../frontend/src/services/emitter';

const localeRequests = createEmitter<Locale>();

export const requestLocale = localeRequests.emit;

/** react-native-web resolves start and end from an ancestor's `dir`, not from a style. */
export function PreviewWrapper({ children }: PropsWithChildren) {
  const { direction, setLocale } = useTranslation();
  useEffect(() => localeRequests.subscribe(setLocale), [setLocale]);

  const webProps = { dir: direction };
  return (
    <View testID="preview-root" style={styles.root} {...webProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
