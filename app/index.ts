// Expo installs its URL and fetch on import, so it comes before the app.
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
