import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/services/deviceServices';

// Android can remount the root during a session, so the services outlive it.
let services = null;

/** `hasMapKey` is an initial prop from MainActivity.kt or AppDelegate.swift. */
function Root({ hasMapKey }) {
  services ??= createDeviceServices({ hasMapKey });
  useEffect(() => services.background.handleRootUnmount, []);
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
