import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { Pressable, StyleSheet } from 'react-native';

import { IconButton } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { fixedColors, radius, spacing } from '../../../theme';
import { ProofImage } from '../proof';

/** A whole proof on a dark ground, which fills the spare height and opens the viewer. */
export function ProofPanel({ proofId, memberName }: { proofId?: string; memberName: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!proofId) return null;
  const openViewer = () => navigation.navigate('ProofViewer', { proofId });

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={openViewer} style={styles.panel}>
      <ProofImage proofId={proofId} />
      <IconButton
        icon={Maximize2}
        variant="overlay"
        label={t('reviews.viewer.open', { name: memberName })}
        onPress={openViewer}
        style={styles.expandButton}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 180,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.hero,
    backgroundColor: fixedColors.imageBackdrop,
  },
  expandButton: { position: 'absolute', bottom: spacing.sm, end: spacing.sm },
});
