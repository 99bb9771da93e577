import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../types';

export const nativeKeepAwake: KeepAwake = {
  setActive: isActive =>
    isActive ? activateKeepAwake() : deactivateKeepAwake(),
};
