import { Animated } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { NO_ZOOM, panZoom, scaleZoom, type Size, type Zoom } from '../../../domain/photos/zoom';

const SWIPE_DISTANCE = 60;
const DOUBLE_TAP_SCALE = 2.5;

interface Paging {
  index: number;
  pageCount: number;
  viewport: Size;
  durationMs: number;
  onIndexChange(index: number): void;
}

/** The pager's animated values and the gestures that drive them: a drag pans a zoomed page and otherwise turns it. */
export class PagerMotion {
  readonly scrollX = new Animated.Value(0);
  readonly scale = new Animated.Value(1);
  readonly offset = new Animated.ValueXY();
  private zoom = NO_ZOOM;

  showPage(index: number, pageWidth: number): void {
    this.scrollX.setValue(index * pageWidth);
    this.setZoom(NO_ZOOM);
  }

  createGesture(paging: Paging): ComposedGesture {
    const { index, viewport } = paging;
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        this.setZoom(scaleZoom(this.zoom, scaleChange, { x: focalX, y: focalY }, viewport)),
      );
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(SWIPE_DISTANCE / 2)
      .onStart((point) =>
        this.setZoom(this.isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, point, viewport)),
      );
    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY, translationX }) => {
        if (this.isZoomed) this.setZoom(panZoom(this.zoom, changeX, changeY, viewport));
        else this.scrollX.setValue(index * viewport.width - translationX);
      })
      .onEnd(({ translationX }, isCompleted) =>
        this.settle(paging, isCompleted && !this.isZoomed ? translationX : 0),
      );
    return Gesture.Simultaneous(pinch, doubleTap, drag);
  }

  private get isZoomed(): boolean {
    return this.zoom.scale > 1;
  }

  private setZoom(zoom: Zoom): void {
    this.zoom = zoom;
    this.scale.setValue(zoom.scale);
    this.offset.setValue({ x: zoom.x, y: zoom.y });
  }

  private settle(
    { index, pageCount, viewport, durationMs, onIndexChange }: Paging,
    translationX: number,
  ): void {
    const step = Math.abs(translationX) > SWIPE_DISTANCE ? -Math.sign(translationX) : 0;
    const nextIndex = Math.min(Math.max(index + step, 0), pageCount - 1);
    Animated.timing(this.scrollX, {
      toValue: nextIndex * viewport.width,
      duration: durationMs,
      useNativeDriver: true,
    }).start(() => nextIndex !== index && onIndexChange(nextIndex));
  }
}
