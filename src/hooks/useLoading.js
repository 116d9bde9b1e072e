import { useEffect, useState } from 'react';

/** Runs `load` unless `isReady`, and renders again when it settles. */
export const useLoading = (isReady, load) => {
  const [outcome, setOutcome] = useState(null);
  const hasFailed = outcome?.load === load && outcome.hasFailed;

  useEffect(() => {
    if (isReady || hasFailed) return;
    load().then(
      () => setOutcome({ load, hasFailed: false }),
      () => setOutcome({ load, hasFailed: true }),
    );
  }, [isReady, hasFailed, load]);

  return { isReady, hasFailed, onRetry: () => setOutcome(null) };
};
