import { useRef, useState } from 'react';
import { usePinchGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

export const MAX_ZOOM = 5;

export type Axis = 'x' | 'y';
type Point = Record<Axis, number>;

const allowed = (zoom: number): number => Math.min(Math.max(zoom, 1), MAX_ZOOM);

/**
 * Zoom for content that is laid out at its zoomed size inside scroll views. A pinch only scales
 * the picture on screen, and the layout follows once the fingers lift.
 */
export function useZoom(centre: Point) {
  const [zoom, setZoom] = useState(1);
  const offset = useRef<Point>({ x: 0, y: 0 });
  const due = useRef<Partial<Point>>({});
  const pinched = useSharedValue({ scale: 1, x: 0, y: 0 });

  function zoomBy(factor: number, focus = centre): void {
    const next = allowed(zoom * factor);
    const kept = (axis: Axis): number =>
      Math.max(0, ((offset.current[axis] + focus[axis]) * next) / zoom - focus[axis]);
    due.current = next === zoom ? {} : { x: kept('x'), y: kept('y') };
    setZoom(next);
  }

  const pinch = usePinchGesture({
    runOnJS: true,
    onActivate: ({ focalX, focalY }) =>
      pinched.set({ scale: 1, x: focalX - centre.x, y: focalY - centre.y }),
    onUpdate: ({ scale }) => pinched.set({ ...pinched.get(), scale: allowed(zoom * scale) / zoom }),
    onDeactivate: () => {
      const { scale, x, y } = pinched.get();
      zoomBy(scale, { x: x + centre.x, y: y + centre.y });
      pinched.set({ scale: 1, x: 0, y: 0 });
    },
  });

  const pinchStyle = useAnimatedStyle(() => {
    const { scale, x, y } = pinched.get();
    return {
      transform: [{ translateX: x * (1 - scale) }, { translateY: y * (1 - scale) }, { scale }],
    };
  }, [pinched]);

  return {
    zoom,
    zoomBy,
    pinch,
    pinchStyle,
    scrolled(axis: Axis, to: number): void {
      offset.current[axis] = to;
    },
    /** Once the content has its new size, scrolls so that the focus stays where it was. */
    keepFocus(axis: Axis, scrollTo: (offset: number) => void): void {
      const to = due.current[axis];
      due.current[axis] = undefined;
      if (to !== undefined) {
        scrollTo(to);
      }
    },
  };
}
