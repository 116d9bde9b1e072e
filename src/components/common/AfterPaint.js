import { useDeferredValue } from 'react';
import { usePaintedValue } from '../../hooks/usePaintedValue';

/** Leaves its children out of a screen's first frame. For what is costly and starts out of sight. */
const AfterPaint = ({ children }) => (useDeferredValue(usePaintedValue(true, false)) ? children : null);

export default AfterPaint;
