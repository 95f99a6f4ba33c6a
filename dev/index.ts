import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import './browser.css';
import { DevRoot } from './DevRoot';
import { emulateReturnKey } from './emulateReturnKey';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

if (Platform.OS === 'web') {
  suppressClickAfterDrag();
  emulateReturnKey();
}

registerRootComponent(DevRoot);
