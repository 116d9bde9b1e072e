import { useDeferredValue } from 'react';

/** Leaves its children out of a screen's first frame. For what is costly and starts out of sight. */
const AfterPaint = ({ children }) => (useDeferredValue(true, false) ? children : null);

export default AfterPaint;
