import { useCallback, useState } from 'react';

/**
 * Holds the screen's open sheet outside its list, whose cells are recycled.
 * Returns the `sheet` element to render and `openSheet(Component, props)`.
 */
export function useSheet() {
  const [request, setRequest] = useState(null);
  const openSheet = useCallback(
    (Component, props) => setRequest({ Component, props }),
    [],
  );
  const sheet = request && (
    <request.Component {...request.props} onClose={() => setRequest(null)} />
  );
  return { sheet, openSheet };
}
