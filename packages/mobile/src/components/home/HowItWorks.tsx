// The three steps that lead to a seat, for a rider who has none.
import Armchair from 'lucide-react-native/icons/armchair';
import Navigation from 'lucide-react-native/icons/navigation';
import Wallet from 'lucide-react-native/icons/wallet';

import { t } from '../../strings';
import { ListCard, ListRow, SectionTitle } from '../ui';

const STEPS = [
  ['request', Armchair],
  ['pay', Wallet],
  ['ride', Navigation],
] as const;

export function HowItWorks() {
  return (
    <>
      <SectionTitle title={t('home.steps.title')} />
      <ListCard>
        {STEPS.map(([step, icon]) => (
          <ListRow
            key={step}
            icon={icon}
            tone="accent"
            title={t(`home.steps.${step}.title`)}
            subtitle={t(`home.steps.${step}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}
