import { registerRootComponent } from 'expo';

import { nativeServices } from './src/native';
import { startApp } from './src/startApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Build with EXPO_PUBLIC_API_URL set to the server's address.");

registerRootComponent(startApp(nativeServices(apiUrl)).Root);
