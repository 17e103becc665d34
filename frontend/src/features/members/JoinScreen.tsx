import { useState } from 'react';

import type { ScreenProps } from '../../navigation';
import { JoinForm } from './join/JoinForm';
import { RequestStatus, type SentRequest } from './join/RequestStatus';

export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const code = route.params?.code ?? '';
  // The key restarts the flow when another invite link arrives while this screen is open.
  return <JoinFlow key={code} initialText={code} />;
}

function JoinFlow({ initialText }: { initialText: string }) {
  const [request, setRequest] = useState<SentRequest>();
  return request ? (
    <RequestStatus {...request} />
  ) : (
    <JoinForm initialText={initialText} onRequested={setRequest} />
  );
}
