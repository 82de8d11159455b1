import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { DevRoot } from './DevRoot';
import { createPhoneEnvironment } from './phoneEnvironment';

const environment = createPhoneEnvironment();

registerRootComponent(() => createElement(DevRoot, { environment, isMenuVisible: true }));
