import { useEffect, useMemo, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../frontend/src/App';
import { createDevServerClient } from '../devServer';
import { DevPanel } from './DevPanel';
import { getTestToken } from './testLogins';

export function AppWithControls(props: ComponentProps<typeof App>) {
  const { tokenStorage, localNotifications } = props.services;
  const server = useMemo(() => createDevServerClient(props.apiUrl), [props.apiUrl]);
  const [launchCount, setLaunchCount] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    void tokenStorage.getToken().then((token) => setIsPanelOpen(!token));
  }, [tokenStorage]);

  async function switchUser(email: string) {
    await tokenStorage.setToken(await getTestToken(server, email));
    await localNotifications.clear();
    setLaunchCount((count) => count + 1);
    setIsPanelOpen(false);
  }

  return (
    <View style={styles.root}>
      <App key={launchCount} {...props} />
      <DevPanel
        server={server}
        isOpen={isPanelOpen}
        onToggle={() => setIsPanelOpen(!isPanelOpen)}
        onSelectLogin={switchUser}
      />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
