// A titled section of the dev panel.
import type { ReactNode } from 'react';

interface CardProps {
  title: string;
  error?: Error | null;
  /** Takes the column's remaining height and scrolls. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Card({ title, error, isScrollable, children }: CardProps) {
  return (
    <section className={isScrollable ? 'card scrollable' : 'card'} aria-label={title}>
      <h2>{title}</h2>
      {error && <p className="error">{error.message}</p>}
      {children}
    </section>
  );
}
