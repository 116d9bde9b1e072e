import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const SETTLE_MS = 200;

/**
 * A screen's own state, `[state, change(changes)]`, that a browser's reload keeps.
 * It reaches the route a moment late, since a change of route renders the navigators.
 */
export const useRouteState = (defaults) => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [changes, setChanges] = useState(null);

  useEffect(() => {
    const timer = changes && setTimeout(() => navigation.setParams(changes), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [navigation, changes]);

  return [
    { ...defaults, ...params, ...changes },
    (more) => setChanges((earlier) => ({ ...earlier, ...more })),
  ];
};
