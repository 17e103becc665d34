import type { CommitteeTabProps } from '../../navigation';

export function MembersTab(_props: CommitteeTabProps) {
  return null;
}
