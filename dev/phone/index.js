import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import appConfig from '../../app.json';
import { App } from '../../src/App';
import { createPhonePlatform } from '../../src/platform/phone';
import { createFlagBilling } from '../standins/flagBilling';
import { createNotifeePush } from './notifeePush';

const phonePlatform = createPhonePlatform();
const platform = {
  ...phonePlatform,
  billing: createFlagBilling({ storage: phonePlatform.storage }),
  push: createNotifeePush(),
};
const Root = () => createElement(App, { platform });

AppRegistry.registerComponent(appConfig.name, () => Root);
