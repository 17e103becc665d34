export {
  useAuthChannelsQuery,
  useDeleteAccountMutation,
  useRequestCodeMutation,
  useUpdateProfileMutation,
  useVerifyCodeMutation,
} from './queries';
export { SessionProvider, useOptionalSession, useSession } from './SessionProvider';
