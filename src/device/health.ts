import {Platform} from 'react-native';
import type {HealthService} from '../services/health';
import {createHealthConnectService} from './healthConnect';
import {createHealthKitService} from './healthKit';

export const createHealthService = (): HealthService =>
  Platform.OS === 'ios'
    ? createHealthKitService()
    : createHealthConnectService();
