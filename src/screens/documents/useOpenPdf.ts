import type {DownloadRoute} from '../../api/transport';
import {useAppNavigation} from '../../components/useAppNavigation';
import {type DownloadMutation, useDownloadFile} from '../../queries/files';

/** Downloads the PDF of `route` and shows it under `title`, unless the member has left the screen. */
export const useOpenPdf = <R extends DownloadRoute>(
  route: R,
  title: string,
): DownloadMutation<R> => {
  const navigation = useAppNavigation();
  return useDownloadFile(route, file => {
    if (navigation.isFocused()) {
      navigation.navigate('PdfViewer', {title, file});
    }
  });
};
