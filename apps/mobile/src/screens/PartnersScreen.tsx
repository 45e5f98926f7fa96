import { Introduction } from '../features/partners/Introduction';
import { NotLoaded } from '../features/partners/NotLoaded';
import { PartnersHeader } from '../features/partners/PartnersHeader';
import { PartnersHome } from '../features/partners/PartnersHome';
import { useOverview } from '../features/partners/usePartners';
import { Screen } from '../ui';

export function PartnersScreen() {
  const { data, error } = useOverview();
  if (data?.name) {
    const { name, partners, invites } = data;
    return <PartnersHome ownName={name} partners={partners} invites={invites} error={error} />;
  }
  if (data) return <Introduction error={error} />;
  return (
    <Screen header={<PartnersHeader />}>
      <NotLoaded error={error} />
    </Screen>
  );
}
