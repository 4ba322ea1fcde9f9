// Must be first: it installs crypto.getRandomValues, which createId needs.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/native-platform';

// Created outside React, because Android also runs this file without UI for notification events.
const platform = createNativePlatform();

function Root() {
  return createElement(App, { platform });
}

AppRegistry.registerComponent(name, () => Root);
