import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import type { PermissionStatus } from '../services/types';

const PERMISSION_KEY = ['microphonePermission'];

interface Microphone {
  status: PermissionStatus | undefined;
  requestAccess: () => Promise<PermissionStatus>;
}

/** The status refreshes on return to the app, since the system settings can change it. */
export function useMicrophone(): Microphone {
  const { microphonePermission } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => microphonePermission.getStatus(),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    throwOnError: false,
  });

  async function requestAccess(): Promise<PermissionStatus> {
    const newStatus = await microphonePermission.requestAccess();
    queryClient.setQueryData(PERMISSION_KEY, newStatus);
    return newStatus;
  }

  return { status, requestAccess };
}
