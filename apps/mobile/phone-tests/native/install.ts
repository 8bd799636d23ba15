// Replaces only the native side of each library. All of their JavaScript is the real thing.
import { NativeModules } from 'react-native';
import { ExpoFetchModule } from './fetch';
import { OnDeviceModel, model } from './on-device-model';
import { PrivateStorage, backup } from './private-storage';
import { ExpoSecureStore, keychain } from './secure-store';
import { ExpoSQLite, sqlite } from './sqlite';
import { dropSockets, TcpSockets } from './tcp-sockets';

NativeModules.TcpSockets = TcpSockets;
Object.assign(globalThis.expo.modules, {
  ExpoFetchModule,
  ExpoSecureStore,
  ExpoSQLite,
  OnDeviceModel,
  PrivateStorage,
});

afterEach(() => {
  for (const part of [sqlite, keychain, backup, model]) part.reset();
});

afterAll(dropSockets);
