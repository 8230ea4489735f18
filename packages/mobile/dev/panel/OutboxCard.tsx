// The latest SMS codes and pushes that the server's fakes recorded.
import { useQuery } from '@tanstack/react-query';

import { callDevEndpoint } from '../devApi';
import { Card } from './Card';

const POLL_INTERVAL_MS = 2000;

interface Outbox {
  sms: { phone: string; code: string | null; text: string }[];
  pushes: { fullName: string; type: string }[];
}

function OutboxRows({ rows, emptyText }: { rows: [string, string][]; emptyText: string }) {
  if (rows.length === 0) {
    return <p className="hint">{emptyText}</p>;
  }
  return rows.map(([recipient, content], index) => (
    <div key={index} className="message">
      <bdi className="hint">{recipient}</bdi>
      <code dir="auto">{content}</code>
    </div>
  ));
}

export function OutboxCard() {
  const { data: { sms = [], pushes = [] } = {}, error } = useQuery({
    queryKey: ['outbox'],
    queryFn: () => callDevEndpoint<Outbox>('outbox'),
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Card title="SMS codes" error={error} isScrollable>
      <OutboxRows
        rows={sms.slice(0, 3).map(({ phone, code, text }) => [phone, code ?? text])}
        emptyText="Request a code on the sign-in screen."
      />
      <h2>Pushes</h2>
      <OutboxRows
        rows={pushes.map(({ fullName, type }) => [fullName, type])}
        emptyText="None yet."
      />
    </Card>
  );
}
