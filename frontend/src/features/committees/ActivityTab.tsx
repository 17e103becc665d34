import type { CommitteeTabProps } from '../../navigation';

export function ActivityTab(_props: CommitteeTabProps) {
  return null;
}
