import { useState } from 'react';
import { View } from 'react-native';

/**
 * Keeps the greatest height that its content has had at the current width.
 * Notices and breakdown lines come and go during a drag, and content that shrinks
 * while it is scrolled to its end would move the sliders.
 */
export function NonShrinkingColumn({ children }) {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width !== size.width || layout.height > size.height) {
      setSize(layout);
    }
  }

  return (
    <View style={{ minHeight: size.height }}>
      <View onLayout={handleLayout}>{children}</View>
    </View>
  );
}
