import { useLoading } from '../../hooks/useLoading';
import Waiting from './Waiting';

/** The loader of every deferred component met so far. Loading one can add more. */
export const deferredLoaders = [];

/**
 * A component whose code is left out of the first load.
 * Unlike React.lazy, it renders in the same frame once it has been preloaded, and a failed load can be retried.
 */
export const deferred = (importModule, exportName = 'default') => {
  let Loaded = null;
  const preload = async () => {
    Loaded ??= (await importModule())[exportName];
  };
  deferredLoaders.push(preload);

  const Deferred = (props) => {
    const loading = useLoading(Loaded !== null, preload);
    return loading.isReady ? <Loaded {...props} /> : <Waiting {...loading} />;
  };
  return Deferred;
};
