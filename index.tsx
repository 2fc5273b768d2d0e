import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { launch } from './src/launch';

const store = launch(AsyncStorage);

registerRootComponent(() => <App store={store} />);
