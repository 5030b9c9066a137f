import { AppRegistry } from 'react-native';
import App from '../../../App';
import { name } from '../../../app.json';
import type { Services } from '../types';

export function registerApp(services: Services): void {
  function Root() {
    return <App services={services} />;
  }

  AppRegistry.registerComponent(name, () => Root);
}
