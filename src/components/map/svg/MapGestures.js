import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, rotateCamera, zoomCamera } from '../camera';

// A bump in the road must not turn a tap into a pan that stops following.
const MIN_PAN_DISTANCE_PT = 12;
const FLING_DURATION_SEC = 0.12;
const DOUBLE_TAP_ZOOM_CHANGE = 1;
const EASE_OUT_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };

/** Pans, zooms and rotates `sharedCamera` on the UI thread. */
export function MapGestures({ sharedCamera, onStart, onIdle, children }) {
  function reportStart() {
    'worklet';
    if (onStart) {
      scheduleOnRN(onStart);
    }
  }

  function reportIdle() {
    'worklet';
    scheduleOnRN(onIdle, sharedCamera.get());
  }

  function animateCamera(camera) {
    'worklet';
    sharedCamera.set(
      withTiming(camera, EASE_OUT_TIMING, isFinished => {
        if (isFinished) {
          reportIdle();
        }
      }),
    );
  }

  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    minDistance: MIN_PAN_DISTANCE_PT,
    onActivate: reportStart,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      sharedCamera.set(panCamera(sharedCamera.get(), changeX, changeY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      animateCamera(
        panCamera(
          sharedCamera.get(),
          velocityX * FLING_DURATION_SEC,
          velocityY * FLING_DURATION_SEC,
        ),
      );
    },
  });

  const pinch = usePinchGesture({
    onActivate: reportStart,
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      'worklet';
      sharedCamera.set(
        zoomCamera(sharedCamera.get(), Math.log2(scaleChange), { x, y }),
      );
    },
    onDeactivate: reportIdle,
  });

  const rotation = useRotationGesture({
    onActivate: reportStart,
    onUpdate: ({ rotationChange, anchorX: x, anchorY: y }) => {
      'worklet';
      sharedCamera.set(
        rotateCamera(sharedCamera.get(), rotationChange, { x, y }),
      );
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 2 * MIN_PAN_DISTANCE_PT,
    onActivate: ({ x, y }) => {
      'worklet';
      reportStart();
      animateCamera(
        zoomCamera(sharedCamera.get(), DOUBLE_TAP_ZOOM_CHANGE, { x, y }),
      );
    },
  });

  const gesture = useSimultaneousGestures(pan, pinch, rotation, doubleTap);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
