export type { CommitteeTabProps, RootStackParamList, ScreenProps } from './routes';
export { useAppNavigation } from './useAppNavigation';
