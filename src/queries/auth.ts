import {authRoutes} from '@chalkspot/core/auth/contract';
import {useRuntime} from '../contexts/RuntimeContext';
import {type RouteMutationResult, useRouteMutation} from './routeHooks';

export const useChangePassword = (
  onError: (error: Error) => void,
): RouteMutationResult<typeof authRoutes.changePassword> =>
  useRouteMutation(authRoutes.changePassword, {onError});

export const useSignOutAllDevices = (): RouteMutationResult<
  typeof authRoutes.signOutAllDevices
> =>
  useRouteMutation(authRoutes.signOutAllDevices, {
    onSuccess: useRuntime().signOut,
  });
