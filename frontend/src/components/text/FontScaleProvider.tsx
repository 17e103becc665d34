import { createContext, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

export const FontScaleContext = createContext(1);

/** Shares one subscription to the device's text size among all Text components. */
export function FontScaleProvider({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
