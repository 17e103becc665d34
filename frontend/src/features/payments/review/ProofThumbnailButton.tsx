import { Touchable } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { ProofImage } from '../proof';

/** A thumbnail that opens its proof in the viewer. `label` is the accessible name. */
export function ProofThumbnailButton({ proofId, label }: { proofId: string; label: string }) {
  const navigation = useAppNavigation();
  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('ProofViewer', { proofId })}>
      <ProofImage proofId={proofId} size="thumbnail" style={{ width: 44, height: 50 }} />
    </Touchable>
  );
}
