import { useServices } from './use-services';

export function useIsScreenReaderOn(): boolean {
  'use no memo'; // React Compiler cannot verify that a hook from a context never changes.
  return useServices().useIsScreenReaderOn();
}
