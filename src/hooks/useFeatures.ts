import { featuresQuery } from '@/stores/accountQueries';

import { useServerQuery } from './useServerQuery';

/** Tells whether the host allows a feature. Only an explicit "off" counts against it. */
export function useFeatures() {
  const features = useServerQuery(featuresQuery).data;
  return (name: string) => features?.[name] !== false;
}
