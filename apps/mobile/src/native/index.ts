import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import { nativeAccountServices } from './accountServices';
import { createBilling } from './billing';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { files } from './files';
import { nativeLockScreenServices } from './lockScreenServices';
import { createNetwork } from './network';
import { newId } from './newId';
import { nativeRunServices } from './runServices';
import { socialSignIns } from './socialSignIns';
import { tokenStore } from './tokenStore';

export function nativeServices(apiUrl: string): Services {
  return {
    ...nativeAccountServices(),
    ...nativeLockScreenServices(),
    ...nativeRunServices(),
    clock: { now: Date.now },
    newId,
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
