import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../hooks';

/** Only a file's name is stored, because its URI can change between launches. */
export function useFileUri(file) {
  const { files } = usePlatform();
  return useQuery({
    queryKey: ['files', file?.fileName],
    queryFn: () => files.getFileUri(file.fileName),
    enabled: Boolean(file),
    staleTime: 'static',
    gcTime: 0,
  }).data;
}
