import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { PlatformServices } from './services/PlatformServices';
import { runBackgroundSync } from './store/notifications/runBackgroundSync';
import { SessionController } from './store/SessionController';

export function registerApp(services: PlatformServices): void {
  const session = new SessionController(services);
  services.notifications.registerBackgroundTask(() => runBackgroundSync(session));
  void preventAutoHideAsync();
  registerRootComponent(() => <App session={session} />);
}
