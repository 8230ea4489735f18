// The demo accounts: one click signs this tab in, and the arrow opens the account in a new tab.
import { useMutation, useQuery } from '@tanstack/react-query';

import { callDevEndpoint, signInAs } from '../devApi';
import { Card } from './Card';

interface DemoLogin {
  phone: string;
  fullName: string;
  role: string;
  description: string;
}

export function LoginsCard({ onSignIn }: { onSignIn: () => void }) {
  const logins = useQuery({
    queryKey: ['logins'],
    queryFn: () => callDevEndpoint<DemoLogin[]>('logins'),
  });
  const signIn = useMutation({ mutationFn: signInAs, onSuccess: onSignIn });

  return (
    <Card title="Test logins" error={logins.error ?? signIn.error} isScrollable>
      {logins.data?.map(({ phone, fullName, role, description }) => (
        <div key={phone} className="login">
          <button title={phone} onClick={() => signIn.mutate(phone)}>
            <span className={`avatar ${role}`} aria-hidden>
              {fullName[0]}
            </span>
            <span>
              <strong>{description}</strong>
              <span className="hint">
                <bdi>{fullName}</bdi> · {phone}
              </span>
            </span>
          </button>
          <a
            href={`?login=${encodeURIComponent(phone)}`}
            target="_blank"
            title="Open in a new tab"
            aria-label={`Open in a new tab: ${description}`}
          >
            ↗
          </a>
        </div>
      ))}
    </Card>
  );
}
