import { registerRootComponent } from 'expo';
import { App } from './App';
import { registerWidgets } from './src/components/widgets';

registerWidgets();
registerRootComponent(App);
