import { useMutation, useQuery } from '@tanstack/react-query';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { readCurrentPosition } from '@/services/location';
import { DEVICE_QUERY } from '@/services/query-client';
import type { Coordinates } from '@/types/map';

/** `undetermined` means that the system prompt can be shown. */
export type LocationStatus = 'locating' | 'available' | 'undetermined' | 'denied' | 'unavailable';

export interface CurrentPosition {
  status: LocationStatus;
  /** Null unless `status` is `available`. */
  position: Coordinates | null;
  /** Shows the system prompt if the permission is missing, and reads the position again. */
  requestPosition: () => void;
}

/** Never prompts by itself: LocationNotice explains the request first. */
export function useCurrentPosition(): CurrentPosition {
  const permissionQuery = useQuery({
    ...DEVICE_QUERY,
    queryKey: ['location', 'permission'],
    queryFn: () => getForegroundPermissionsAsync(),
    // The user may return from Settings with another answer.
    staleTime: 0,
  });
  const isGranted = permissionQuery.data?.granted === true;
  const positionQuery = useQuery({
    ...DEVICE_QUERY,
    queryKey: ['location', 'position'],
    queryFn: readCurrentPosition,
    enabled: isGranted,
  });
  const permissionRequest = useMutation({
    mutationFn: () => requestForegroundPermissionsAsync(),
    onSettled: () => permissionQuery.refetch(),
  });

  function getStatus(): LocationStatus {
    if (permissionQuery.isPending) {
      return 'locating';
    }
    if (isGranted && positionQuery.isSuccess) {
      return 'available';
    }
    if (isGranted) {
      return positionQuery.isError && !positionQuery.isFetching ? 'unavailable' : 'locating';
    }
    const hasAnswered = permissionRequest.isSuccess || permissionRequest.isError;
    return permissionQuery.data?.canAskAgain && !hasAnswered ? 'undetermined' : 'denied';
  }

  function requestPosition(): void {
    if (isGranted) {
      void positionQuery.refetch();
    } else {
      permissionRequest.mutate();
    }
  }

  const status = getStatus();
  const position = status === 'available' ? (positionQuery.data ?? null) : null;
  return { status, position, requestPosition };
}
