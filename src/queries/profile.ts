import {type Member, profileRoutes} from '@chalkspot/core/profile/contract';
import {createRouteQuery} from '../api/routeQueries';
import {useSession} from '../contexts/SessionContext';
import {
  type RouteMutationResult,
  useRouteMutation,
  useRouteQuery,
} from './routeHooks';

export const useMember = (): Member => {
  const {snapshot} = useSession();
  return useRouteQuery(profileRoutes.getMember, {}).data ?? snapshot.member;
};

/** Returns a data URI from the query cache, so the photo needs no connection or token to show. */
export const usePhotoUri = (): string | null => {
  const hasPhoto = useMember().photoUrl !== null;
  const {data} = useRouteQuery(
    profileRoutes.getPhotoThumbnail,
    {},
    {enabled: hasPhoto},
  );
  return hasPhoto && data ? data.dataUri : null;
};

const useMemberCacheWriter = (): ((member: Member) => void) => {
  const {api, queryClient} = useSession();
  const {queryKey} = createRouteQuery(api, profileRoutes.getMember, {});
  return member => queryClient.setQueryData(queryKey, member);
};

export const useUpdateMember = (): RouteMutationResult<
  typeof profileRoutes.updateMember
> =>
  useRouteMutation(profileRoutes.updateMember, {
    invalidates: [profileRoutes.getMember],
    onSuccess: useMemberCacheWriter(),
  });

export const useUploadPhoto = (): RouteMutationResult<
  typeof profileRoutes.putPhoto
> =>
  useRouteMutation(profileRoutes.putPhoto, {
    invalidates: [profileRoutes.getMember, profileRoutes.getPhotoThumbnail],
    onSuccess: useMemberCacheWriter(),
  });

export const useDeletePhoto = (): RouteMutationResult<
  typeof profileRoutes.deletePhoto
> =>
  useRouteMutation(profileRoutes.deletePhoto, {
    invalidates: [profileRoutes.getMember, profileRoutes.getPhotoThumbnail],
    onSuccess: useMemberCacheWriter(),
  });
