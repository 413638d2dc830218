import type {DownloadRoute} from '../../api/transport';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useToast} from '../../contexts/ToastContext';
import {type DownloadMutation, useDownloadFile} from '../../queries/files';

/** Downloads the PDF of `route` and shows it under `title`, unless the member has left the screen. */
export const useOpenPdf = <R extends DownloadRoute>(
  route: R,
  title: string,
): DownloadMutation<R> => {
  const navigation = useAppNavigation();
  const {hideToast} = useToast();
  return useDownloadFile(route, file => {
    if (navigation.isFocused()) {
      // The error toast of a previous attempt can still be visible.
      hideToast();
      navigation.navigate('PdfViewer', {title, file});
    }
  });
};
