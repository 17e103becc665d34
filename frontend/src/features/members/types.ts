import type { CommitteeDetail, Membership } from '../../api';

export interface MemberProps {
  committee: CommitteeDetail;
  membership: Membership;
}

/** The props of a sheet that is mounted only while it is open. */
export interface MemberSheetProps extends MemberProps {
  onClose: () => void;
}
