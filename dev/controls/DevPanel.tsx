import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DevServerClient } from '../devServer';
import { TEST_LOGINS } from './testLogins';

const CODE_POLL_INTERVAL_MS = 1_500;

interface Props {
  server: DevServerClient;
  isOpen: boolean;
  onToggle(): void;
  onSelectLogin(email: string): Promise<void>;
}

function LatestSignInCode({ server }: Pick<Props, 'server'>) {
  const [text, setText] = useState('');

  useEffect(() => {
    const loadCode = () =>
      server.getSignInCode().then(
        (code) => setText(`Latest sign-in code: ${code ?? 'none yet'}`),
        () => setText(`Waiting for ${server.url}`),
      );
    void loadCode();
    const interval = setInterval(loadCode, CODE_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [server]);

  return (
    <Text selectable style={styles.text}>
      {text}
    </Text>
  );
}

export function DevPanel({ server, isOpen, onToggle, onSelectLogin }: Props) {
  const [error, setError] = useState<Error>();

  function selectLogin(email: string) {
    setError(undefined);
    onSelectLogin(email).catch(setError);
  }

  return (
    <View style={styles.container}>
      <Pressable role="button" aria-label="Dev controls" onPress={onToggle} style={styles.handle}>
        <Text style={styles.text}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
      {isOpen && (
        <View style={styles.content}>
          <Text style={styles.text}>Test logins</Text>
          <View style={styles.logins}>
            {TEST_LOGINS.map(({ name, email }) => (
              <Pressable
                key={email}
                role="button"
                onPress={() => selectLogin(email)}
                style={styles.login}
              >
                <Text style={styles.text}>{name}</Text>
              </Pressable>
            ))}
          </View>
          <LatestSignInCode server={server} />
          {error && <Text style={[styles.text, styles.error]}>{error.message}</Text>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '36%',
    right: 0,
    maxWidth: 316,
    flexDirection: 'row',
    borderTopLeftRadius: 12,
    borderBottomLeftRadius: 12,
    backgroundColor: '#111827E6',
  },
  handle: { width: 16, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  content: { flexShrink: 1, gap: 8, padding: 12, paddingLeft: 4 },
  logins: { flexDirection: 'row', gap: 6 },
  login: {
    paddingHorizontal: 12,
    paddingVertical: 14,
    borderRadius: 8,
    backgroundColor: '#4B5563',
  },
  text: { color: 'white', fontSize: 13, fontWeight: '600' },
  error: { color: '#FCA5A5' },
});
