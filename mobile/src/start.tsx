import { type Services, ServicesContext } from '@/lib/services';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

const routeContext = require.context('./app');

/** Called by each entry point with the services that it provides. */
export function startApp(services: Services): void {
  function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }
  void preventAutoHideAsync();
  registerRootComponent(App);
}
