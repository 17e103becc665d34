import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState, Notice, playHaptic, Sheet, Text, type SheetProps } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices, type PermissionStatus } from '../../../services';
import { fixedColors, radius } from '../../../theme';
import { findLinkedCode } from '../inviteCode';

interface ScannerProps {
  onScan: (code: string) => void;
  onClose: () => void;
}

export function ScannerSheet({
  isVisible,
  ...props
}: ScannerProps & Pick<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('members.scan.title')} onClose={props.onClose}>
      <Scanner {...props} />
    </Sheet>
  );
}

function Scanner({ onScan, onClose }: ScannerProps) {
  const { t } = useTranslation();
  const { qrScanner, systemSettings } = useServices();
  const [permission, setPermission] = useState<PermissionStatus>();
  const [hasUnrelatedScan, setHasUnrelatedScan] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    void qrScanner.requestPermission().then(setPermission);
  }, [qrScanner]);

  function handleScan(text: string) {
    const code = findLinkedCode(text);
    if (!code) return setHasUnrelatedScan(true);
    playHaptic('success');
    onClose();
    onScan(code);
  }

  // Closing the sheet makes the next attempt read the permission again.
  function openSettings() {
    onClose();
    return systemSettings.openSettings();
  }

  if (permission && permission !== 'granted') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t('members.scan.deniedTitle')}
        message={t('members.scan.deniedMessage')}
        action={{ label: t('members.scan.openSettings'), onPress: openSettings }}
      />
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {permission && <qrScanner.View onScan={handleScan} style={StyleSheet.absoluteFill} />}
        <View style={styles.frame} />
      </View>
      {hasUnrelatedScan ? (
        <Notice tone="danger" message={t('members.scan.notAnInvite')} />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t('members.scan.hint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.hero,
    backgroundColor: fixedColors.imageBackdrop,
    overflow: 'hidden',
  },
  frame: {
    width: '66%',
    aspectRatio: 1,
    borderRadius: radius.hero,
    borderWidth: 3,
    borderColor: fixedColors.logoGold,
  },
});
