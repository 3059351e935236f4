import AsyncStorage from '@react-native-async-storage/async-storage';
import { host } from './host';

const scoped = async (name: string) => `${await host.workspaceId()}:${name}`;

/** Small settings of this device and workspace, in the shape that Zustand's `persist` takes. */
export const preferences = {
  getItem: async (name: string) => AsyncStorage.getItem(await scoped(name)),
  setItem: async (name: string, value: string) => AsyncStorage.setItem(await scoped(name), value),
  removeItem: async (name: string) => AsyncStorage.removeItem(await scoped(name)),
};
