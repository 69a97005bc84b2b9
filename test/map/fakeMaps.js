import { Component, createContext } from 'react';
import { Platform, View } from 'react-native';

// A fake of react-native-maps 1.29.11 that follows its source on Platform.OS.
// It renders only what would be visible, and throws where native code would.

export const PROVIDER_GOOGLE = 'google';

const MapContext = createContext(null);
const isAndroid = () => Platform.OS === 'android';

export const mountedMaps = [];

export default class MapView extends Component {
  state = { isReady: false };
  camera = this.props.initialCamera;
  cameraCommands = [];
  isAnimating = false;
  isUnmounting = false;

  componentDidMount() {
    const { pitch, heading } = this.props.initialCamera;
    if (isAndroid() && (pitch === undefined || heading === undefined)) {
      throw new Error('NoSuchKeyException in cameraPositionFromMap');
    }
    mountedMaps.push(this);
  }

  componentWillUnmount() {
    this.isUnmounting = true;
    mountedMaps.splice(mountedMaps.indexOf(this), 1);
  }

  moveCamera(camera, durationMs) {
    if (this.state.isReady || !isAndroid()) {
      this.camera = { ...this.camera, ...camera };
      this.isAnimating = durationMs > 0;
      this.cameraCommands.push({ camera, durationMs });
    }
  }

  setCamera(camera) {
    this.moveCamera(camera, 0);
  }

  animateCamera(camera, options) {
    this.moveCamera(camera, options?.duration || 500);
  }

  async getCamera() {
    return this.camera;
  }

  emitReady() {
    this.setState({ isReady: true }, this.props.onMapReady);
  }

  emitTilesRendered() {
    if (!isAndroid() || !this.isAnimating) {
      this.props.onMapLoaded?.();
    }
  }

  emitCameraMove(camera, details) {
    this.props.onRegionChangeStart?.({}, details);
    this.camera = { ...this.camera, ...camera };
    this.props.onRegionChangeComplete?.({}, details);
  }

  render() {
    return (
      <MapContext value={this}>
        <View>{this.state.isReady ? this.props.children : null}</View>
      </MapContext>
    );
  }
}

class Feature extends Component {
  static contextType = MapContext;

  componentDidUpdate(previousProps) {
    // React Native sorts children by zIndex, by removing and inserting them.
    if (previousProps.zIndex !== this.props.zIndex) {
      this.componentWillUnmount();
    }
  }

  componentWillUnmount() {
    if (isAndroid() && !this.context.isUnmounting) {
      throw new Error('IndexOutOfBoundsException in removeFeatureAt');
    }
  }
}

export class Polyline extends Feature {
  render() {
    const { coordinates, strokeColor, strokeColors } = this.props;
    if (isAndroid() && this.strokeColors && !strokeColors) {
      throw new Error('NullPointerException in setStrokeColors');
    }
    this.strokeColors = strokeColors;
    if (isAndroid() || coordinates.length > 0) {
      this.coordinates = coordinates;
    }
    const isVisible =
      this.coordinates?.length > 1 &&
      (strokeColors ?? [strokeColor]).some(color => color !== 'transparent');
    return isVisible ? (
      <View {...this.props} coordinates={this.coordinates} />
    ) : null;
  }
}

export class Marker extends Feature {
  state = { snapshot: this.props.children };

  // Native code sees `coordinate` only when its value changes.
  static getDerivedStateFromProps({ coordinate }, { coordinateJson }) {
    return JSON.stringify(coordinate) === coordinateJson
      ? null
      : { coordinate, coordinateJson: JSON.stringify(coordinate) };
  }

  animateMarkerToCoordinate(coordinate) {
    this.setState({ coordinate });
  }

  setCoordinates(coordinate) {
    this.setState({ coordinate });
  }

  redraw() {
    this.setState({ snapshot: this.props.children });
  }

  render() {
    const { children, image, opacity, tracksViewChanges = true } = this.props;
    const hasIcon = Boolean(children) || (isAndroid() && Boolean(image));
    return hasIcon && opacity !== 0 ? (
      <View {...this.props} coordinate={this.state.coordinate}>
        {tracksViewChanges ? children : this.state.snapshot}
      </View>
    ) : null;
  }
}
