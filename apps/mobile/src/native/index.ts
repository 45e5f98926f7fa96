import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

import type { Services } from '../services';
import { nativeAccountServices } from './accountServices';
import { createBilling } from './billing';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { files } from './files';
import { nativeLockScreenServices } from './lockScreenServices';
import { createNetwork } from './network';
import { nativeRunServices } from './runServices';
import { socialSignIns } from './socialSignIns';
import { tokenStore } from './tokenStore';

export function nativeServices(apiUrl: string): Services {
  return {
    ...nativeAccountServices(),
    ...nativeLockScreenServices(),
    ...nativeRunServices(),
    clock: { now: Date.now },
    // Hermes has no global `crypto` for uuid to draw on.
    newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
    storage: AsyncStorage,
    tokenStore,
    network: createNetwork(apiUrl),
    device,
    files,
    DateTimePicker,
    socialSignIns: socialSignIns(),
    createBilling,
  };
}
