import type { CommitteeTabProps } from '../../navigation';

export function RoundsTab(_props: CommitteeTabProps) {
  return null;
}
