import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootTabParamList = {
  Home: undefined;
  Payments: undefined;
  Inbox: undefined;
  Profile: undefined;
};

export type CommitteeTabParamList = {
  Rounds: undefined;
  Members: undefined;
  Activity: undefined;
};

type CommitteeParams = { committeeId: string };
type MemberParams = CommitteeParams & { membershipId: string };
type RoundParams = CommitteeParams & { roundId: string };

export type AuthStackParamList = {
  SignIn: undefined;
  VerifyCode: { address: string };
  ProfileSetup: undefined;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<RootTabParamList> | undefined;
  Privacy: undefined;
  CreateCommittee: undefined;
  ImportCommittee: undefined;
  EditCommittee: CommitteeParams;
  Committee: CommitteeParams & { screen?: keyof CommitteeTabParamList };
  Invite: CommitteeParams;
  Join: { code?: string } | undefined;
  PayoutOrder: CommitteeParams;
  Member: MemberParams;
  Ledger: CommitteeParams;
  Statement: MemberParams;
  Round: RoundParams;
  PayoutConfirm: RoundParams;
  PayoutSuccess: RoundParams;
  Contribution: RoundParams & MemberParams;
  /** The scope of the review queue, and the contribution at which it starts. */
  ReviewProof: { committeeId?: string; roundId?: string; contributionId?: string } | undefined;
  CompareProofs: CommitteeParams & { contributionId: string; paymentId: string };
  ProofViewer: { proofId: string };
  SubmitProof: RoundParams & { contributionId: string };
  Reminders: CommitteeParams;
};

export type RootStackParamList = AuthStackParamList & MainStackParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type CommitteeTabProps = CommitteeParams;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
