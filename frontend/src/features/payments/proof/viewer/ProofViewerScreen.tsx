import { StatusBar } from 'expo-status-bar';

import { Column, Screen, useBottomInset } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import type { ScreenProps } from '../../../../navigation';
import { ThemeOverride } from '../../../../theme';
import { ProofImage } from '../ProofImage';
import { ZoomView } from './ZoomView';

export function ProofViewerScreen({ route }: ScreenProps<'ProofViewer'>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();

  return (
    <ThemeOverride value="dark">
      <StatusBar style="light" />
      <Screen title={t('payments.image.label')} leading="close" isScrollable={false}>
        <Column fill style={{ paddingBottom }}>
          <ZoomView>
            <ProofImage proofId={route.params.proofId} />
          </ZoomView>
        </Column>
      </Screen>
    </ThemeOverride>
  );
}
