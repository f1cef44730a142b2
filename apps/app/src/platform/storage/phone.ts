import Storage from 'expo-sqlite/kv-store';
import type { DeviceStorage } from './types.ts';

export const phoneStorage: DeviceStorage = Storage;
