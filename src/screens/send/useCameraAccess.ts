import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';

/** Asks for the camera once, and reads the permission again on resume. `undefined` until it is known. */
export function useCameraAccess(): boolean | undefined {
  const { scanner } = useDependencies().device;
  // Android leaves the permission undetermined after one refusal, and its prompt ends in a resume.
  const hasAsked = useRef(false);

  async function checkAccess(): Promise<boolean> {
    const permission = await scanner.getPermission();
    if (permission !== 'undetermined' || hasAsked.current) return permission === 'granted';
    hasAsked.current = true;
    return (await scanner.requestPermission()) === 'granted';
  }

  const { data, isError } = useQuery({
    queryKey: ['camera-access'],
    queryFn: checkAccess,
    gcTime: 0,
  });
  return isError ? false : data;
}
