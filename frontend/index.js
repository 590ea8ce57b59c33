import { registerRootComponent } from 'expo';
import App from './App';
import { keepListsDrawing } from './src/services/keepListsDrawing';

keepListsDrawing();
registerRootComponent(App);
