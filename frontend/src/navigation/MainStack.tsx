import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CreateCommitteeScreen } from '../features/committees/CreateCommitteeScreen';
import { EditCommitteeScreen } from '../features/committees/EditCommitteeScreen';
import { ImportCommitteeScreen } from '../features/committees/ImportCommitteeScreen';
import { LedgerScreen } from '../features/ledger/LedgerScreen';
import { StatementScreen } from '../features/ledger/StatementScreen';
import { InviteScreen } from '../features/members/InviteScreen';
import { JoinScreen } from '../features/members/JoinScreen';
import { MemberScreen } from '../features/members/MemberScreen';
import { PayoutOrderScreen } from '../features/members/PayoutOrderScreen';
import { ContributionScreen } from '../features/payments/history/ContributionScreen';
import { CompareProofsScreen } from '../features/payments/review/CompareProofsScreen';
import { ProofViewerScreen } from '../features/payments/proof/viewer/ProofViewerScreen';
import { ReviewProofScreen } from '../features/payments/review/ReviewProofScreen';
import { SubmitProofScreen } from '../features/payments/submit/SubmitProofScreen';
import { PrivacyScreen } from '../features/profile/PrivacyScreen';
import { RemindersScreen } from '../features/reminders/RemindersScreen';
import { PayoutConfirmScreen } from '../features/rounds/PayoutConfirmScreen';
import { PayoutSuccessScreen } from '../features/rounds/PayoutSuccessScreen';
import { RoundScreen } from '../features/rounds/RoundScreen';
import { CommitteeTabs } from './CommitteeTabs';
import { RootTabs } from './RootTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With `getId`, a link to another subject opens a new screen instead of reusing the open one. */
export function MainStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RootTabs} />
      <Stack.Screen
        name="Committee"
        component={CommitteeTabs}
        getId={({ params }) => params.committeeId}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="CreateCommittee" component={CreateCommitteeScreen} />
      <Stack.Screen name="ImportCommittee" component={ImportCommitteeScreen} />
      <Stack.Screen name="EditCommittee" component={EditCommitteeScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Join" component={JoinScreen} getId={({ params }) => params?.code} />
      <Stack.Screen name="PayoutOrder" component={PayoutOrderScreen} />
      <Stack.Screen name="Member" component={MemberScreen} />
      <Stack.Screen name="Ledger" component={LedgerScreen} />
      <Stack.Screen name="Statement" component={StatementScreen} />
      <Stack.Screen name="Round" component={RoundScreen} getId={({ params }) => params.roundId} />
      <Stack.Screen
        name="PayoutConfirm"
        component={PayoutConfirmScreen}
        getId={({ params }) => params.roundId}
      />
      <Stack.Screen name="PayoutSuccess" component={PayoutSuccessScreen} />
      <Stack.Screen name="Contribution" component={ContributionScreen} />
      <Stack.Screen
        name="ReviewProof"
        component={ReviewProofScreen}
        getId={({ params }) => params?.contributionId}
      />
      <Stack.Screen name="CompareProofs" component={CompareProofsScreen} />
      {/* On iOS 26, panning a zoomed image would otherwise swipe back. */}
      <Stack.Screen
        name="ProofViewer"
        component={ProofViewerScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="SubmitProof"
        component={SubmitProofScreen}
        getId={({ params }) => params.contributionId}
      />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
    </Stack.Navigator>
  );
}
