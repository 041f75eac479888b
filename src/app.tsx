import { AppNavigation } from './navigation/app-navigation';
import { AppProviders } from './providers/app-providers';
import type { Services } from './services/services';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>
  );
}
