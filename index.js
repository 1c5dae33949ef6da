import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import appConfig from './app.json';
import { App } from './src/App';
import { createPhonePlatform } from './src/platform/phone';

const platform = createPhonePlatform();
const Root = () => createElement(App, { platform });

AppRegistry.registerComponent(appConfig.name, () => Root);
