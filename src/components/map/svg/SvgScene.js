import { useState } from 'react';
import { getInitialCamera } from '../framing';
import { useCameraControl } from '../useCameraControl';
import { MapGestures } from './MapGestures';
import { SvgContent } from './SvgContent';
import { useSvgRenderer } from './useSvgRenderer';

export function SvgScene(props) {
  const { viewport, interactive } = props;
  const [initialCamera] = useState(() => getInitialCamera(props));
  const { renderer, store, sharedCamera, sharedArrow, handleCameraIdle } =
    useSvgRenderer(initialCamera, viewport);
  const handleGestureStart = useCameraControl(renderer, props);

  const content = (
    <SvgContent
      {...props}
      store={store}
      sharedCamera={sharedCamera}
      sharedArrow={sharedArrow}
    />
  );
  return interactive ? (
    <MapGestures
      sharedCamera={sharedCamera}
      onStart={handleGestureStart}
      onIdle={handleCameraIdle}
    >
      {content}
    </MapGestures>
  ) : (
    content
  );
}
