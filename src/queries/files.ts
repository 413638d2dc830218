import type {RouteInput} from '@chalkspot/core/contract/route';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {DownloadRoute} from '../api/transport';
import {useSession} from '../contexts/SessionContext';
import {useToast} from '../contexts/ToastContext';
import type {LocalFile} from '../services/files';

export type DownloadMutation<R extends DownloadRoute> = UseMutationResult<
  void,
  Error,
  {input: RouteInput<R>; fileName: string}
>;

/** Downloads the file of `route` and passes it to `onDownloaded`. A failure shows an error toast. */
export const useDownloadFile = <R extends DownloadRoute>(
  route: R,
  onDownloaded: (file: LocalFile) => Promise<void> | void,
): DownloadMutation<R> => {
  const {api} = useSession();
  const {showErrorToast} = useToast();
  return useMutation({
    mutationFn: async ({input, fileName}) =>
      onDownloaded(await api.downloadFile(route, input, fileName)),
    onError: error => showErrorToast(error),
  });
};

/** Downloads the file of `route` and opens the share sheet with it. */
export const useShareFile = <R extends DownloadRoute>(
  route: R,
): DownloadMutation<R> =>
  useDownloadFile(route, useSession().services.files.shareFile);
