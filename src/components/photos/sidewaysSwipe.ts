import { Gesture, type PanGesture } from "react-native-gesture-handler";

const SWIPE_POINTS = 30;

/** Steps to the next photo on a swipe to the left, and back on one to the right. */
export function sidewaysSwipe(step: (photos: 1 | -1) => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_POINTS, SWIPE_POINTS])
    .onEnd(({ translationX, velocityX }, isComplete) => {
      if (isComplete) step((translationX || velocityX) < 0 ? 1 : -1);
    })
    .withTestId("photo-swipe");
}
